import { z } from 'zod';

import { defineCallable } from '../api/callableContract';

/** Succeeds if the profile is already gone. */
export const DELETE_MY_DATA = defineCallable()('deleteMyData', z.object({}));

export const GET_DELETION_STATE = defineCallable<{ isErasing: boolean }>()(
  'getDeletionState',
  z.object({}),
);

export const MAX_CRASH_MESSAGE_LENGTH = 500;
export const MAX_CRASH_STACK_LENGTH = 8000;

export const crashReportSchema = z.object({
  origin: z.enum(['render', 'globalHandler', 'unhandledRejection', 'action']),
  isFatal: z.boolean(),
  message: z.string().max(MAX_CRASH_MESSAGE_LENGTH),
  stack: z.string().max(MAX_CRASH_STACK_LENGTH),
  platform: z.string().max(40),
  appVersion: z.string().max(40),
});
export type CrashReport = z.infer<typeof crashReportSchema>;

export const REPORT_CRASH = defineCallable()('reportCrash', crashReportSchema);
