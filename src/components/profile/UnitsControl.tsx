import { UNIT_SYSTEMS, type UnitSystem } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '../common/FieldFrame';
import { SegmentedControl } from '../common/SegmentedControl';

interface UnitsControlProps {
  units: UnitSystem;
  onChange: (units: UnitSystem) => void;
}

export function UnitsControl({ units, onChange }: UnitsControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('account.fields.units')}>
      <SegmentedControl
        variant="choice"
        label={t('account.fields.units')}
        options={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`account.fields.unitOptions.${value}`),
        }))}
        value={units}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
