import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { clearFinishedImport, importStore, type ImportState } from '../../stores/importStore';
import { EndedActions, IdleActions, PausedActions, RunningActions } from './ImportActions';
import { ImportIntro } from './ImportIntro';
import { ImportResultList } from './ImportResultList';

type ImportPhase = 'idle' | 'running' | 'paused' | 'ended';

function selectPhase({
  queue,
  pauseError,
  finishedFileCount,
  droppedFileCount,
}: ImportState): ImportPhase {
  if (queue.length > 0) return pauseError ? 'paused' : 'running';
  return finishedFileCount + droppedFileCount > 0 ? 'ended' : 'idle';
}

const ACTIONS_BY_PHASE: Record<ImportPhase, ReactElement> = {
  idle: <IdleActions />,
  running: <RunningActions />,
  paused: <PausedActions />,
  ended: <EndedActions />,
};

export function ImportFilesScreen(): ReactElement {
  const { t } = useTranslation();
  const phase = importStore(selectPhase);
  useEffect(() => clearFinishedImport, []);
  return (
    <Screen
      header={<ScreenHeader title={t('imports.title')} />}
      bottomBar={ACTIONS_BY_PHASE[phase]}
      isScrollable={phase === 'idle'}
    >
      {phase === 'idle' ? <ImportIntro /> : <ImportResultList />}
    </Screen>
  );
}
