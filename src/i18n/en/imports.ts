import type { ImportsErrorCode } from '@tornante/core/imports/errorCodes';

export const imports = {} as const;

export const importsErrors = {
  fileEmpty: 'This file is empty. Export it again.',
  fileTooLarge: 'This file is too large. The limit is {{limitMb}} MB.',
  fileFormatUnsupported: 'This is not a FIT, GPX or TCX file.',
  fileDamaged: 'This file is damaged. Export it again.',
  fileIsCourse: 'This is a planned route, not a recorded activity.',
  fileNotActivity: 'This file holds device settings or health data, not an activity.',
  sportUnsupported: 'Only rides, runs and walks can be imported. This file says “{{sport}}”.',
  noSamples: 'Nothing was recorded in this file.',
  tooManySamples: 'This recording is too long. The limit is {{limit, number}} data points.',
  tooManyActivities: 'This file holds more than {{limit}} activities. Export them separately.',
} as const satisfies Record<ImportsErrorCode, string>;
