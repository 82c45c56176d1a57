import type { FtpSuggestion } from '@tornante/core/history/bests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { acceptSuggestedFtp } from '../../../stores/historyStore';
import { useUser } from '../../../stores/sessionStore';

export function FtpOffer({ ftpW, best }: FtpSuggestion): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPower } = useFormatters();
  const currentFtpW = useUser().ftpW;
  const acceptance = useAction(acceptSuggestedFtp, {
    successMessage: t('history.powerBests.ftpSaved'),
  });
  const values = {
    best: formatPower(best.watts).text,
    date: formatDate(best.localDate),
    suggested: formatPower(ftpW).text,
    current: formatPower(currentFtpW).text,
  };
  const variant = currentFtpW === null ? 'firstFtp' : 'ftp';
  return (
    <Notice
      tone="primary"
      icon="trending-up"
      title={t(`history.powerBests.${variant}Title`)}
      message={t(`history.powerBests.${variant}Message`, values)}
      action={{
        label: t('history.powerBests.ftpAction', values),
        isLoading: acceptance.isPending,
        onPress: () => void acceptance.run(ftpW),
      }}
    />
  );
}
