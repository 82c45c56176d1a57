import { MAX_GROUP_MEMBER_COUNT } from '@tornante/core/social/group';
import type { GroupPreview, JoinTarget } from '@tornante/core/social/socialCallables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { useAction } from '../../../hooks/useAction';
import { useJoinedGroup } from '../../../hooks/useJoinedGroup';
import { joinGroup } from '../../../stores/groupStore';

interface JoinButtonProps {
  group: GroupPreview;
  target: JoinTarget;
  /** Called after joining, or at once for a member. */
  onOpen: () => void;
}

export function JoinButton({ group, target, onOpen }: JoinButtonProps): ReactElement {
  const { t } = useTranslation();
  const { name } = group;
  const isMember = useJoinedGroup(group.id) !== undefined;
  const join = useAction(() => joinGroup(target).then(onOpen), {
    successMessage: t('social.groups.joined', { name }),
  });

  if (isMember && !join.isPending) {
    return (
      <Button
        variant="secondary"
        label={t('social.groups.open')}
        accessibilityLabel={t('social.groups.openNamed', { name })}
        onPress={onOpen}
      />
    );
  }
  if (group.memberCount >= MAX_GROUP_MEMBER_COUNT) {
    return (
      <Button variant="secondary" label={t('social.groups.full')} isDisabled onPress={onOpen} />
    );
  }
  return (
    <Button
      label={t('social.groups.join')}
      accessibilityLabel={t('social.groups.joinNamed', { name })}
      isLoading={join.isPending}
      onPress={() => void join.run()}
    />
  );
}
