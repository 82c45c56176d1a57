import type { SourcesErrorCode } from '@tornante/core/sources/errorCodes';

export const sources = {
  sectionTitle: 'Linked sources',
  sectionFooter: 'We check for new activities every hour.',
  sheetTitle: 'Link an activity source',
  sheetMessage: 'Bring in your whole history. Your newest activities appear first.',
  noneConfigured: 'Linking an activity source isn’t available yet. You can import files instead.',
  loadFailed: 'We couldn’t load your activity sources.',
  reload: 'Reload sources',
  link: 'Link',
  linkSource: 'Link {{name}}',
  linked: '{{name}} is linked',
  relink: 'Relink',
  relinkSource: 'Relink {{name}}',
  sync: 'Sync',
  syncSource: 'Sync {{name}}',
  dismissResult: 'Dismiss the result from {{name}}',
  unlink: 'Unlink',
  unlinkSource: 'Unlink {{name}}',
  unlinkConfirm: 'Yes, unlink',
  unlinkTitle: 'Unlink {{name}}?',
  unlinkMessage:
    'New activities will stop arriving. The ones you’ve already imported stay in Tornante.',
  unlinked: '{{name}} is unlinked',
  status: {
    notLinked: 'Not linked',
    importing: 'Bringing in your history. It carries on if you close the app.',
    syncing: 'Checking for new activities…',
    rateLimited: 'Paused: {{name}} is limiting requests. Resumes {{time}}.',
    unavailable: 'Paused: {{name}} isn’t answering. We’ll try again {{time}}.',
    error: 'The sync couldn’t finish. We’ll try again {{time}}.',
    revoked: 'Access was withdrawn',
    synced: 'Last sync: {{time}}',
    upToDate: 'Up to date. No new activities.',
    complete: 'Sync complete',
  },
  resumeTime: { soon: 'in a moment', today: 'at {{time}}', tomorrow: 'tomorrow at {{time}}' },
  counts: { imported: 'Imported', skipped: 'Skipped', failed: 'Failed' },
  inlineCounts: {
    importedCount: '{{total}}\u00A0imported',
    skippedCount: '{{total}}\u00A0skipped',
    failedCount: '{{total}}\u00A0failed',
  },
  skippedHint: 'Skipped: already here, deleted by you, or another sport.',
  failedHint: 'Failed: couldn’t be read from {{name}}.',
} as const;

export const sourcesErrors = {
  sourceNotConfigured: 'That source isn’t available right now.',
  sourceUnavailable: 'The source isn’t answering. Try again in a few minutes.',
  sourceAuthorizationExpired: 'That took too long to confirm. Please link again.',
  sourceScopeMissing:
    'Tornante needs to see your activities. Link again and leave that permission ticked.',
} as const satisfies Record<SourcesErrorCode, string>;
