import type { GauntletStatus } from '@tornante/core/races/gauntlet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '../common/Tag';

const APPEARANCE_BY_STATUS = {
  upcoming: { tone: 'warning', icon: 'time' },
  open: { tone: 'success', icon: 'flag' },
  closed: { tone: 'neutral', icon: 'checkmark-circle' },
} as const;

export function GauntletStatusTag({ status }: { status: GauntletStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`races.gauntlet.status.${status}`)} {...APPEARANCE_BY_STATUS[status]} />;
}
