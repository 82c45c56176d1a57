import type { ImportsErrorCode } from '@tornante/core/imports/errorCodes';

export const imports = {
  title: 'Import files',
  intro: {
    title_ride: 'Bring in your rides',
    title_run: 'Bring in your runs',
    description_ride:
      'Choose files from your bike computer, your watch or another app. You can pick many at once.',
    description_run: 'Choose files from your watch or another app. You can pick many at once.',
    formatsTitle: 'FIT, GPX and TCX files',
    formatsDescription: 'FIT files hold the most detail.',
    archiveTitle: 'A whole history in a .zip',
    archiveDescription:
      'Choose the export from your old service just as it is. Its photos and profile stay on your phone.',
    duplicatesTitle: 'No duplicates',
    duplicatesDescription: 'If an activity is already here, the better recording is kept.',
  },
  choose: 'Choose files',
  chooseMore: 'Choose more files',
  stop: 'Stop importing',
  resume: 'Resume',
  skip: 'Skip this file',
  stopPaused: 'Stop',
  progress: {
    label: 'Import progress',
    running: 'Importing {{number, number}} of {{total, number}}',
    keepOpen: 'You can look around, but keep the app open.',
    paused: 'Import paused',
    remaining_one: '{{fileName}} is waiting.',
    remaining_other: '{{count, number}} files are waiting, starting with {{fileName}}.',
    finished: 'Import finished',
    stopped: 'Import stopped',
    stoppedDescription_one: '1 file was left out.',
    stoppedDescription_other: '{{count, number}} files were left out.',
    nothingImported: 'Nothing was imported',
    fileCount_one: '1 file checked',
    fileCount_other: '{{count, number}} files checked',
  },
  counts: { imported: 'Imported', duplicate: 'Already here', failed: 'Not imported' },
  filter: { all: 'All', failed: 'Not imported' },
  outcome: { created: 'Imported', replaced: 'Better recording kept', duplicate: 'Already here' },
} as const;

export const importsErrors = {
  fileEmpty: 'This file is empty. Export it again.',
  fileTooLarge: 'This file is too large. The limit is {{limitMb}} MB.',
  fileFormatUnsupported: 'This is not a FIT, GPX or TCX file.',
  fileDamaged: 'This file is damaged. Export it again.',
  fileUnreadable: 'This file couldn’t be opened. Save it to your phone and choose it again.',
  archiveEncrypted: 'This archive has a password. Unpack it and choose its files.',
  archiveWithoutActivities: 'This archive holds no FIT, GPX or TCX files.',
  fileIsCourse: 'This is a planned route, not a recorded activity.',
  fileNotActivity: 'This file holds device settings or health data, not an activity.',
  sportUnsupported: 'Only rides, runs and walks can be imported. This file says “{{sport}}”.',
  noSamples: 'Nothing was recorded in this file.',
  tooManySamples: 'This recording is too long. The limit is {{limit, number}} data points.',
  tooManyActivities: 'This file holds more than {{limit}} activities. Export them separately.',
} as const satisfies Record<ImportsErrorCode, string>;
