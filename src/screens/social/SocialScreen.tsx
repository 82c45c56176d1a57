import { useNavigation } from '@react-navigation/native';
import { getFriendRelation } from '@tornante/core/social/friendship';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StoryFeed } from '../../components/stories/StoryFeed';
import { useResource } from '../../hooks/useResource';
import { friendshipsStore } from '../../stores/friendStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { GroupsTab } from './groups/GroupsTab';
import { LeaderboardsTab } from './leaderboard/LeaderboardsTab';
import { ScopePicker } from './ScopePicker';
import { useScope } from './useScope';

const SECTIONS = ['leaderboards', 'groups', 'stories'] as const;

export function SocialScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('leaderboards');
  const scope = useScope();
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          variant="large"
          title={t('common.tabs.social')}
          trailing={<FriendsButton />}
        />
      }
    >
      <SegmentedControl
        variant="tabs"
        options={SECTIONS.map((value) => ({ value, label: t(`social.sections.${value}`) }))}
        value={section}
        onChange={setSection}
        style={styles.sections}
      />
      {section === 'leaderboards' && <LeaderboardsTab scope={scope} />}
      {section === 'groups' && <GroupsTab />}
      {section === 'stories' && (
        <StoryFeed
          groupId={scope.selectedGroup?.groupId}
          header={<ScopePicker label={t('stories.feed.scopeTitle')} scope={scope} />}
        />
      )}
    </Screen>
  );
}

/** Carries a badge with the number of unanswered friend requests. */
function FriendsButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const friendships = useResource(friendshipsStore);
  const requestCount =
    friendships.status === 'ready'
      ? friendships.data.filter((other) => getFriendRelation(other) === 'requestReceived').length
      : 0;
  return (
    <View>
      <IconButton
        variant="inset"
        icon="people-outline"
        label={t('social.friends.open', { count: requestCount })}
        onPress={() => navigation.navigate('Friends')}
      />
      {requestCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={1}>
            {requestCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  sections: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
