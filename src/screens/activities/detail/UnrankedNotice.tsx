import type { UnrankedReason } from '@tornante/core/analysis/activityAnalysis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';

export function UnrankedNotice({ reason }: { reason: UnrankedReason }): ReactElement {
  const { t } = useTranslation();
  const sentences = [
    t('activities.detail.unrankedMessage'),
    ...(reason === 'implausibleSpeed' ? [t('activities.detail.implausibleSpeedHint')] : []),
  ];
  return <Notice title={t(`activities.detail.unranked.${reason}`)} message={sentences.join(' ')} />;
}
