import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/common/ErrorState';
import { UnavailableState } from '../../../components/common/UnavailableState';
import { isRefusal } from '../refusal';

interface GauntletErrorProps {
  error: unknown;
  onRetry: () => void;
}

/** In place of a Gauntlet that has failed to load, or is gone. */
export function GauntletError({ error, onRetry }: GauntletErrorProps): ReactElement {
  const { t } = useTranslation();
  if (!isRefusal(error)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <UnavailableState
      icon="flag-outline"
      title={t('races.gauntlet.missingTitle')}
      description={t('races.gauntlet.missingDescription')}
    />
  );
}
