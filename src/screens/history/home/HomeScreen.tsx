import type { ReactElement } from 'react';

import { ErrorState } from '../../../components/common/ErrorState';
import { Screen } from '../../../components/common/Screen';
import { SyncProgress } from '../../../components/sources/SyncProgress';
import { useToday } from '../../../hooks/useNow';
import { useResource } from '../../../hooks/useResource';
import type { TrainingOverview } from '../../../services/historyService';
import { trainingOverviewStore } from '../../../stores/historyStore';
import { FitnessOverview } from './FitnessOverview';
import { Greeting } from './Greeting';
import { HomeHeader } from './HomeHeader';
import { HomeSkeleton } from './HomeSkeleton';
import { ImportStatus } from './ImportStatus';
import { NewMedals } from './NewMedals';
import { NoActivitiesCard } from './NoActivitiesCard';
import { RecentActivities } from './RecentActivities';
import { WeekCard } from './WeekCard';

function HomeContent({ rows, recentActivities }: TrainingOverview): ReactElement {
  const today = useToday();
  if (recentActivities.length === 0) {
    return (
      <>
        <NoActivitiesCard />
        <FitnessOverview rows={rows} today={today} hasActivities={false} />
      </>
    );
  }
  return (
    <>
      <SyncProgress />
      <FitnessOverview rows={rows} today={today} hasActivities />
      <WeekCard rows={rows} today={today} />
      <NewMedals today={today} />
      <RecentActivities activities={recentActivities} />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const overview = useResource(trainingOverviewStore);
  return (
    <Screen
      header={<HomeHeader />}
      onRefresh={overview.refresh}
      isRefreshing={overview.isRefreshing}
    >
      <Greeting />
      <ImportStatus />
      {overview.status === 'loading' && <HomeSkeleton />}
      {overview.status === 'error' && (
        <ErrorState error={overview.error} onRetry={overview.refresh} />
      )}
      {overview.status === 'ready' && <HomeContent {...overview.data} />}
    </Screen>
  );
}
