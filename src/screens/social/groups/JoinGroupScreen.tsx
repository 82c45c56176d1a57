import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResource } from '../../../hooks/useResource';
import type { ScreenProps } from '../../../navigation/paramLists';
import { invitePreviewStore } from '../../../stores/groupStore';
import { INVITATION_AVATAR_SIZE, InvitationScreen } from '../InvitationScreen';
import { describeGroup } from './describeGroup';
import { GroupAvatar } from './GroupAvatar';
import { JoinButton } from './JoinButton';

export function JoinGroupScreen({ route }: ScreenProps<'JoinGroup'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inviteCode } = route.params;
  const preview = useResource(invitePreviewStore, inviteCode);
  return (
    <InvitationScreen
      title={t('social.groups.invitationTitle')}
      preview={preview}
      codeKind="group"
      describeInvitation={(group) => ({
        avatar: <GroupAvatar groupId={group.id} name={group.name} size={INVITATION_AVATAR_SIZE} />,
        name: group.name,
        facts: describeGroup(group),
        description: t('social.groups.sharing'),
        action: (
          <JoinButton
            group={group}
            target={{ inviteCode }}
            onOpen={() => navigation.dispatch(StackActions.replace('Group', { groupId: group.id }))}
          />
        ),
      })}
    />
  );
}
