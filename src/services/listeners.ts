import { AppError } from '@tornante/core/api/AppError';
import {
  onSnapshot,
  type DocumentSnapshot,
  type QuerySnapshot,
  type QueryConstraint,
  type SnapshotMetadata,
} from 'firebase/firestore';

import { buildQuery, buildReference, REQUEST_TIMEOUT_MS } from './documents';
import { convertFirebaseError } from './firebaseErrors';

/** A healthy query also reports `fromCache` for a moment, while it confirms a removal. */
const DISCONNECT_GRACE_MS = 3000;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface Observer<Data> {
  onData(data: Data): void;
  /** After `offline` or `timeout` the listener is still attached, and data may follow. */
  onError(error: unknown): void;
}

export type Unsubscribe = () => void;

type AttachListener<Snapshot> = (
  onNext: (snapshot: Snapshot) => void,
  onError: (error: Error) => void,
) => Unsubscribe;

/** Passes on server snapshots only. The SDK raises no error for a dropped connection: this does. */
function listenToServer<Snapshot extends { metadata: SnapshotMetadata }>(
  path: string,
  attachListener: AttachListener<Snapshot>,
  observer: Observer<Snapshot>,
): Unsubscribe {
  const startTimer = (timeoutMs: number): ReturnType<typeof setTimeout> =>
    setTimeout(
      () => observer.onError(new AppError('offline', `The listener on ${path} is disconnected`)),
      timeoutMs,
    );
  let timer: ReturnType<typeof setTimeout> | undefined = startTimer(REQUEST_TIMEOUT_MS);

  const detachListener = attachListener(
    (snapshot) => {
      if (snapshot.metadata.fromCache) {
        timer ??= startTimer(DISCONNECT_GRACE_MS);
        return;
      }
      clearTimeout(timer);
      timer = undefined;
      observer.onData(snapshot);
    },
    (error) => {
      clearTimeout(timer);
      observer.onError(convertFirebaseError(error));
    },
  );
  return () => {
    clearTimeout(timer);
    detachListener();
  };
}

/** An observer that converts each value with `convert` and passes it to `observer`. */
export function mapObserver<Input, Output>(
  observer: Observer<Output>,
  convert: (input: Input) => Output,
): Observer<Input> {
  return { onData: (input) => observer.onData(convert(input)), onError: observer.onError };
}

export function watchDocument<Data>(path: string, observer: Observer<Data | null>): Unsubscribe {
  return listenToServer<DocumentSnapshot>(
    path,
    (onNext, onError) => onSnapshot(buildReference(path), LISTEN_OPTIONS, onNext, onError),
    mapObserver(observer, (snapshot) => (snapshot.data() as Data | undefined) ?? null),
  );
}

export function watchDocuments<Data>(
  collectionPath: string,
  constraints: QueryConstraint[],
  observer: Observer<Data[]>,
): Unsubscribe {
  return listenToServer<QuerySnapshot>(
    collectionPath,
    (onNext, onError) =>
      onSnapshot(buildQuery(collectionPath, constraints), LISTEN_OPTIONS, onNext, onError),
    mapObserver(observer, (snapshot) => snapshot.docs.map((document) => document.data() as Data)),
  );
}
