import { hasErrorCode } from '@tornante/core/api/AppError';

import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { ImportState } from '../../stores/importStore';
import type { IconName } from '../common/Icon';
import type { Tone } from '../common/tones';

interface ImportDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

export function describeImport(state: ImportState): ImportDescription {
  const { queue, finishedFileCount, pauseError, droppedFileCount, results } = state;
  if (pauseError) {
    const title = i18n.t('imports.progress.paused');
    // The pause outlasts the outage, so its text must not claim that the device is still offline.
    const detail = hasErrorCode(pauseError, 'offline')
      ? i18n.t('imports.progress.connectionLost')
      : getErrorMessage(pauseError);
    return { icon: 'pause', tone: 'warning', title, detail };
  }
  if (queue.length > 0) {
    const title = i18n.t('imports.progress.running', {
      number: finishedFileCount + 1,
      total: finishedFileCount + queue.length,
    });
    return { icon: 'cloud-upload', tone: 'primary', title, detail: queue[0].name };
  }
  if (droppedFileCount > 0) {
    const detail = i18n.t('imports.progress.stoppedDescription', { count: droppedFileCount });
    return { icon: 'stop', tone: 'neutral', title: i18n.t('imports.progress.stopped'), detail };
  }
  const detail = i18n.t('imports.progress.fileCount', { count: finishedFileCount });
  return results.some((result) => 'activity' in result)
    ? { icon: 'checkmark', tone: 'success', title: i18n.t('imports.progress.finished'), detail }
    : { icon: 'alert', tone: 'error', title: i18n.t('imports.progress.nothingImported'), detail };
}
