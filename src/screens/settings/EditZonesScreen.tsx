import { isFootSport, type Thresholds } from '@tornante/core/users/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../hooks/toasts';
import { useUser } from '../../stores/sessionStore';
import { PaceZonesCard } from './PaceZonesCard';
import { ThresholdEditor } from './ThresholdEditor';
import { ZoneBoundsCard } from './ZoneBoundsCard';
import { parseZoneBounds, type ZoneField } from './zoneForm';

export function EditZonesScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const fields: ZoneField[] = isFootSport(user.sport)
    ? ['hrZoneBoundsPct']
    : ['powerZoneBoundsPct', 'hrZoneBoundsPct'];
  const [textsByField, setTextsByField] = useState({
    powerZoneBoundsPct: user.powerZoneBoundsPct.map(String),
    hrZoneBoundsPct: user.hrZoneBoundsPct.map(String),
  });
  const changedFields = fields.filter((field) => textsByField[field].join() !== user[field].join());

  function submitZones(saveChanges: (changes: Partial<Thresholds>) => void): void {
    const changes = changedFields.map(
      (field) => [field, parseZoneBounds(field, textsByField[field])] as const,
    );
    if (changes.every(([, boundsPct]) => boundsPct !== null))
      saveChanges(Object.fromEntries(changes));
    else showToast('error', t('errors.invalidRequest'));
  }

  return (
    <ThresholdEditor
      title={t('settings.zones')}
      hasChanges={changedFields.length > 0}
      storedValues={Object.fromEntries(fields.map((field) => [field, user[field]]))}
      onSubmit={submitZones}
    >
      {fields.map((field) => (
        <ZoneBoundsCard
          key={field}
          field={field}
          texts={textsByField[field]}
          onChange={(texts) => setTextsByField({ ...textsByField, [field]: texts })}
        />
      ))}
      <PaceZonesCard />
    </ThresholdEditor>
  );
}
