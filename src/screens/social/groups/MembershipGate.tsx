import type { JoinedGroup } from '@tornante/core/social/group';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/common/ErrorState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { UnavailableState } from '../../../components/common/UnavailableState';
import { useResource } from '../../../hooks/useResource';
import { joinedGroupStore } from '../../../stores/groupStore';

interface MembershipGateProps {
  groupId: string;
  /** The header's title until the membership is known. */
  title: string;
  skeleton: ReactNode;
  children: (joinedGroup: JoinedGroup) => ReactElement;
}

/** Renders a group's screen for a member, and replaces it as soon as the membership ends. */
export function MembershipGate({
  groupId,
  title,
  skeleton,
  children,
}: MembershipGateProps): ReactElement {
  const { t } = useTranslation();
  const membership = useResource(joinedGroupStore, groupId);
  if (membership.status === 'ready' && membership.data) return children(membership.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {membership.status === 'loading' && skeleton}
      {membership.status === 'error' && (
        <ErrorState error={membership.error} onRetry={membership.refresh} />
      )}
      {membership.status === 'ready' && (
        <UnavailableState
          icon="exit-outline"
          title={t('social.group.goneTitle')}
          description={t('social.group.goneDescription')}
        />
      )}
    </Screen>
  );
}
