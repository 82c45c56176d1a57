/** `users/{uid}/streams/{activityId}`. `Bytes` is the bytes type of the SDK that reads it. */
export interface StreamDocument<Bytes> {
  /** Equals the activity's `streamVersion`. */
  streamVersion: string;
  /** The output of `encodeStream`. Cropping never changes it. */
  data: Bytes;
}

/** Leaves room for the document's other fields under Firestore's 1 MiB. */
export const MAX_STREAM_BYTE_COUNT = 1_040_000;
