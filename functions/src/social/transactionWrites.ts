import type { Transaction } from 'firebase-admin/firestore';

import { firestore } from '../common/firebaseApp';
import type { DocumentsByPath } from './socialDocuments';

export function setDocuments(transaction: Transaction, documents: DocumentsByPath): void {
  for (const [path, data] of Object.entries(documents)) transaction.set(firestore.doc(path), data);
}

export function deletePaths(transaction: Transaction, paths: string[]): void {
  for (const path of paths) transaction.delete(firestore.doc(path));
}
