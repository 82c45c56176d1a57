import { AppError } from '@tornante/core/api/AppError';

import { i18n } from '.';

/** What the user reads for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof AppError)) return i18n.t('errors.internal');
  return i18n.t(`errors.${error.code}`, {
    replace: error.parameters,
    defaultValue: i18n.t('errors.internal'),
  });
}
