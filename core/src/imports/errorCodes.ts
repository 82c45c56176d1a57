export type ImportsErrorCode =
  | 'fileEmpty'
  | 'fileTooLarge'
  | 'fileFormatUnsupported'
  | 'fileDamaged'
  | 'fileIsCourse'
  | 'fileNotActivity'
  | 'sportUnsupported'
  | 'noSamples'
  | 'tooManySamples'
  | 'tooManyActivities';
