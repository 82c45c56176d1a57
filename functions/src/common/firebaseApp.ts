import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

// Without a configured service account, the task queue client asks the metadata server for one.
const { GCLOUD_PROJECT: projectId, TASK_SERVICE_ACCOUNT_ID: serviceAccountId } = process.env;

export const firebaseApp = initializeApp(
  serviceAccountId ? { projectId, serviceAccountId } : undefined,
);
export const firestore = getFirestore(firebaseApp);
