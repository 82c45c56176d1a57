import {
  IMPORT_ACTIVITY_FILE,
  type ImportedActivity,
} from '@tornante/core/history/activityCallables';
import { fromByteArray } from 'base64-js';

import { getDeviceTimeZone } from '../config/deviceTimeZone';
import { callFunction } from './callFunction';

export async function uploadActivityFile(
  fileName: string,
  bytes: Uint8Array,
): Promise<ImportedActivity[]> {
  const { activities } = await callFunction(IMPORT_ACTIVITY_FILE, {
    fileName,
    contentBase64: fromByteArray(bytes),
    timeZone: getDeviceTimeZone(),
  });
  return activities;
}
