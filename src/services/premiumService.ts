import {
  PREPARE_PURCHASE,
  VALIDATE_RECEIPT,
  type BillingStore,
  type Receipt,
  type ReceiptStatus,
} from '@tornante/core/premium/premiumCallables';

import { callFunction } from './callFunction';

export async function fetchAccountToken(store: BillingStore): Promise<string> {
  return (await callFunction(PREPARE_PURCHASE, { store })).accountToken;
}

export async function validateReceipt(receipt: Receipt): Promise<ReceiptStatus> {
  return (await callFunction(VALIDATE_RECEIPT, receipt)).status;
}
