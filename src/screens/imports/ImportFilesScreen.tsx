import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useAction } from '../../hooks/useAction';
import {
  chooseAndImportFiles,
  clearFinishedImport,
  importStore,
  resumeImport,
  skipCurrentFile,
  stopImport,
  type ImportState,
} from '../../stores/importStore';
import { useIsOffline } from '../../stores/networkStore';
import { SPACING } from '../../theme/tokens';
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

function ImportActions({ phase }: { phase: ImportPhase }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const choose = useAction(chooseAndImportFiles);
  if (phase === 'idle' || phase === 'ended') {
    return (
      <Button
        label={t(phase === 'idle' ? 'imports.choose' : 'imports.chooseMore')}
        icon="folder-open"
        variant={phase === 'idle' ? 'primary' : 'secondary'}
        isLoading={choose.isPending}
        isDisabled={isOffline}
        onPress={() => void choose.run()}
      />
    );
  }
  if (phase === 'running') {
    return <Button label={t('imports.stop')} variant="secondary" onPress={stopImport} />;
  }
  return (
    <>
      <Button
        label={t('imports.resume')}
        icon="play"
        isDisabled={isOffline}
        onPress={() => void resumeImport()}
      />
      <View style={styles.row}>
        <Button
          label={t('imports.skip')}
          variant="secondary"
          isDisabled={isOffline}
          onPress={skipCurrentFile}
          style={styles.rowButton}
        />
        <Button
          label={t('imports.stopPaused')}
          variant="secondary"
          onPress={stopImport}
          style={styles.rowButton}
        />
      </View>
    </>
  );
}

export function ImportFilesScreen(): ReactElement {
  const { t } = useTranslation();
  const phase = importStore(selectPhase);
  useEffect(() => clearFinishedImport, []);
  return (
    <Screen
      header={<ScreenHeader title={t('imports.title')} />}
      bottomBar={<ImportActions phase={phase} />}
      isScrollable={phase === 'idle'}
    >
      {phase === 'idle' ? <ImportIntro /> : <ImportResultList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowButton: { flexGrow: 1 },
});
