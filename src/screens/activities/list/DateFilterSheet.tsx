import { getDeviceDate } from '@tornante/core/time/localDate';
import { subMonths } from 'date-fns/subMonths';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/common/ActionSheet';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { DateField } from '../../../components/common/DateField';
import { DATE_PRESETS, type DateSelection } from './datePresets';

interface DateFilterSheetProps {
  isVisible: boolean;
  selection: DateSelection;
  onSelect: (selection: DateSelection) => void;
  onClose: () => void;
}

/** The presets, and a second sheet for any other range. */
export function DateFilterSheet({
  isVisible,
  selection,
  onSelect,
  onClose,
}: DateFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  const [start, setStart] = useState(() => subMonths(new Date(), 1));
  const [end, setEnd] = useState(() => new Date());
  const customRange = { startDate: getDeviceDate(start), endDate: getDeviceDate(end) };
  const isReversed = customRange.endDate < customRange.startDate;

  function applyCustomRange(): void {
    setIsCustomOpen(false);
    onSelect(customRange);
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={t('activities.dates.title')}
        onClose={onClose}
        actions={[
          ...DATE_PRESETS.map((preset) => ({
            label: t(`activities.dates.presets.${preset}`),
            isSelected: preset === selection,
            onPress: () => onSelect(preset),
          })),
          {
            label: t('activities.dates.custom'),
            isSelected: typeof selection !== 'string',
            onPress: () => setIsCustomOpen(true),
          },
        ]}
      />
      <BottomSheet
        isVisible={isCustomOpen}
        title={t('activities.dates.custom')}
        onClose={() => setIsCustomOpen(false)}
        footer={
          <Button
            label={t('activities.dates.apply')}
            isDisabled={isReversed}
            onPress={applyCustomRange}
          />
        }
      >
        <DateField label={t('activities.dates.from')} value={start} onChange={setStart} />
        <DateField
          label={t('activities.dates.to')}
          value={end}
          onChange={setEnd}
          error={isReversed ? t('activities.dates.reversed') : undefined}
        />
      </BottomSheet>
    </>
  );
}
