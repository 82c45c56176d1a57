export type ImportsErrorCode =
  | 'fileEmpty'
  | 'fileTooLarge'
  | 'fileFormatUnsupported'
  | 'fileDamaged'
  | 'fileUnreadable'
  | 'archiveEncrypted'
  | 'archiveWithoutActivities'
  | 'fileIsCourse'
  | 'fileNotActivity'
  | 'sportUnsupported'
  | 'noSamples'
  | 'tooManySamples'
  | 'tooManyActivities';
