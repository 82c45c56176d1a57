import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { FeedSkeleton, StoryFeed } from '../../../components/stories/StoryFeed';
import type { ScreenProps } from '../../../navigation/paramLists';
import { MembershipGate } from './MembershipGate';

export function GroupStoriesScreen({ route }: ScreenProps<'GroupStories'>): ReactElement {
  const { t } = useTranslation();
  const title = t('social.sections.stories');
  return (
    <MembershipGate groupId={route.params.groupId} title={title} skeleton={<FeedSkeleton />}>
      {({ groupId, name }) => (
        <Screen isScrollable={false} header={<ScreenHeader title={title} subtitle={name} />}>
          <StoryFeed groupId={groupId} />
        </Screen>
      )}
    </MembershipGate>
  );
}
