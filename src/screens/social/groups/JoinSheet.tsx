import { useNavigation } from '@react-navigation/native';
import type { Group } from '@tornante/core/social/group';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Notice } from '../../../components/common/Notice';
import { describeGroup } from './describeGroup';
import { JoinButton } from './JoinButton';

/** Says what a public group's members will see, before the user joins it. */
export function JoinSheet({ group, onClose }: { group: Group; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openGroup(): void {
    onClose();
    navigation.navigate('Group', { groupId: group.id });
  }

  return (
    <BottomSheet
      isVisible
      title={group.name}
      onClose={onClose}
      footer={<JoinButton group={group} target={{ groupId: group.id }} onOpen={openGroup} />}
    >
      <AppText color="textSecondary">{describeGroup(group)}</AppText>
      <Notice icon="eye" message={t('social.groups.sharing')} />
    </BottomSheet>
  );
}
