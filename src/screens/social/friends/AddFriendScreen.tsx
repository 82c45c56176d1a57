import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { useResource } from '../../../hooks/useResource';
import type { ScreenProps } from '../../../navigation/paramLists';
import { friendCodePreviewStore } from '../../../stores/friendStore';
import { INVITATION_AVATAR_SIZE, InvitationScreen } from '../InvitationScreen';
import { FriendAction } from './FriendAction';
import { useFriendRelation } from './useFriendRelation';

export function AddFriendScreen({ route }: ScreenProps<'AddFriend'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { friendCode } = route.params;
  const preview = useResource(friendCodePreviewStore, friendCode);
  const relation = useFriendRelation(preview.status === 'ready' ? preview.data.uid : null);

  return (
    <InvitationScreen
      title={t('social.friends.addTitle')}
      preview={preview}
      codeKind="friend"
      describeInvitation={({ uid, displayName: name }) => ({
        avatar: <Avatar name={name} colorKey={uid} size={INVITATION_AVATAR_SIZE} />,
        name,
        description: t(`social.friends.relation.${relation ?? 'none'}`, { name }),
        action:
          relation === 'friends' ? (
            <Button
              label={t('social.friends.viewProfile')}
              onPress={() => navigation.dispatch(StackActions.replace('MemberProfile', { uid }))}
            />
          ) : (
            <FriendAction uid={uid} name={name} target={{ friendCode }} />
          ),
      })}
    />
  );
}
