import type { Activity } from '@tornante/core/history/activity';
import type { Stream } from '@tornante/core/imports/recording';
import { decodeStream } from '@tornante/core/imports/streamCodec';
import { toByteArray } from 'base64-js';
import { useMemo } from 'react';

import { activityStore, encodedStreamStore, getStreamKey } from '../stores/activityStore';
import type { Resource } from '../stores/resources/resourceStore';
import { useResource, type ResourceView } from './useResource';

function decodeStreamResource(encodedStream: string): Resource<Stream> {
  try {
    return { status: 'ready', data: decodeStream(toByteArray(encodedStream)) };
  } catch (error) {
    return { status: 'error', error };
  }
}

/** The stored, uncropped stream of `activity`. A null `activity` stays `loading`. */
export function useActivityStream(activity: Activity | null): ResourceView<Stream> {
  const encoded = useResource(encodedStreamStore, activity && getStreamKey(activity));
  const encodedStream = encoded.status === 'ready' ? encoded.data : null;
  const decoded = useMemo(
    () => (encodedStream === null ? null : decodeStreamResource(encodedStream)),
    [encodedStream],
  );
  if (encoded.status !== 'ready') return encoded;
  return { ...encoded, ...(decoded ?? { status: 'loading' }) };
}

export interface ActivityWithStream {
  activity: Activity;
  /** Stored and uncropped: `getAnalyzedStream` applies the activity's edits. */
  stream: Stream;
}

/** An activity and its stream as one resource. Each keeps its identity until it changes. */
export function useActivityWithStream(activityId: string): ResourceView<ActivityWithStream> {
  const activity = useResource(activityStore, activityId);
  const stream = useActivityStream(activity.status === 'ready' ? activity.data : null);
  if (activity.status !== 'ready') return activity;
  if (stream.status !== 'ready') return stream;
  return { ...stream, data: { activity: activity.data, stream: stream.data } };
}
