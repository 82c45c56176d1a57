import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/common/Button';
import { useAction } from '../../hooks/useAction';
import {
  chooseAndImportFiles,
  resumeImport,
  skipCurrentFile,
  stopImport,
} from '../../stores/importStore';
import { useIsOffline } from '../../stores/networkStore';
import { SPACING } from '../../theme/tokens';

function ChooseFilesButton(buttonProps: Omit<ButtonProps, 'onPress'>): ReactElement {
  const isOffline = useIsOffline();
  const choose = useAction(chooseAndImportFiles);
  return (
    <Button
      isLoading={choose.isPending}
      isDisabled={isOffline}
      onPress={choose.run}
      {...buttonProps}
    />
  );
}

export function IdleActions(): ReactElement {
  const { t } = useTranslation();
  return <ChooseFilesButton size="large" icon="folder-open" label={t('imports.choose')} />;
}

export function RunningActions(): ReactElement {
  const { t } = useTranslation();
  // A phone that locks suspends the app, and the import with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Button label={t('imports.stop')} variant="secondary" onPress={stopImport} />;
}

export function PausedActions(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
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

export function EndedActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <ChooseFilesButton
        variant="secondary"
        label={t('imports.chooseMore')}
        style={styles.rowButton}
      />
      <Button label={t('common.done')} onPress={navigation.goBack} style={styles.rowButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowButton: { flexGrow: 1 },
});
