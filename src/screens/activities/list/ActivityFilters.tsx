import { SPORTS, type Sport } from '@tornante/core/users/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/common/Chip';
import { ChipDivider, ChipRow } from '../../../components/common/ChipRow';
import { formatDate } from '../../../i18n/dateFormat';
import { DateFilterSheet } from './DateFilterSheet';
import type { DateSelection } from './datePresets';

export interface FilterSelection {
  sport: Sport | null;
  dates: DateSelection;
}

export const NO_FILTERS: FilterSelection = { sport: null, dates: 'anyTime' };

interface ActivityFiltersProps {
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

export function ActivityFilters({ selection, onChange }: ActivityFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { dates } = selection;
  return (
    <>
      <ChipRow>
        <Chip
          icon="calendar-outline"
          label={
            typeof dates === 'string'
              ? t(`activities.dates.presets.${dates}`)
              : `${formatDate(dates.startDate)} – ${formatDate(dates.endDate)}`
          }
          isSelected={dates !== 'anyTime'}
          onPress={() => setIsSheetOpen(true)}
        />
        <ChipDivider />
        {[null, ...SPORTS].map((sport) => (
          <Chip
            key={String(sport)}
            label={sport ? t(`activities.list.sports.${sport}`) : t('activities.list.allSports')}
            isSelected={sport === selection.sport}
            onPress={() => onChange({ ...selection, sport })}
          />
        ))}
      </ChipRow>
      <DateFilterSheet
        isVisible={isSheetOpen}
        selection={dates}
        onSelect={(selectedDates) => onChange({ ...selection, dates: selectedDates })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
