import type { StartMode } from '@tornante/core/replay/raceTimeline';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/common/ActionSheet';
import { IconButton } from '../../../components/common/IconButton';

const START_MODES = ['clock', 'together'] as const;
const START_MODE_ICONS = { clock: 'time-outline', together: 'flag-outline' } as const;

interface StartModeButtonProps {
  startMode: StartMode;
  onChange: (startMode: StartMode) => void;
}

export function StartModeButton({ startMode, onChange }: StartModeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon={START_MODE_ICONS[startMode]}
        variant="inset"
        label={t('races.race.startMode')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('races.race.startMode')}
        actions={START_MODES.map((mode) => ({
          icon: START_MODE_ICONS[mode],
          label: t(`races.race.startModes.${mode}`),
          description: t(`races.race.startModeDescriptions.${mode}`),
          isSelected: mode === startMode,
          onPress: () => onChange(mode),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
