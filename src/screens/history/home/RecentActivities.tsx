import type { Activity } from '@tornante/core/history/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityRow } from '../../../components/activities/ActivityRow';
import { ListGroup } from '../../../components/common/ListGroup';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import { openTab } from '../../../navigation/navigationRef';
import { SPACING } from '../../../theme/tokens';

export function RecentActivities({ activities }: { activities: Activity[] }): ReactElement {
  const { t } = useTranslation();
  const openActivity = useOpenActivity();

  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('history.home.recentActivities')}
        action={{ label: t('common.seeAll'), onPress: () => openTab('ActivitiesTab') }}
      />
      <ListGroup>
        {activities.map((activity) => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            onPress={() => openActivity(activity)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md, marginTop: SPACING.sm } });
