import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const PLAYBACK_SPEEDS = [1, 4, 16] as const;
export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

/** A replay longer than this opens at the highest speed. */
const LONG_REPLAY_SEC = 300;
const MAX_READOUTS_PER_SEC = 4;

export interface Playback {
  /** The replay clock. It advances on the UI thread, and renders nothing. */
  timeSec: SharedValue<number>;
  /** Holds the clock while a finger is on the scrubber. */
  isScrubbing: SharedValue<boolean>;
  durationSec: number;
  isPlaying: boolean;
  speed: PlaybackSpeed;
  setSpeed: (speed: PlaybackSpeed) => void;
  setIsPlaying: (isPlaying: boolean) => void;
  /** At the end, it plays again from the start. */
  togglePlaying: () => void;
  seekTo: (timeSec: number) => void;
}

/** The clock of a replay. It pauses at the end, when the screen loses focus, and in the background. */
export function usePlayback(durationSec: number): Playback {
  const timeSec = useSharedValue(0);
  const isScrubbing = useSharedValue(false);
  const [isPlaying, setIsPlaying] = useState(false);
  const [speed, setSpeed] = useState<PlaybackSpeed>(durationSec > LONG_REPLAY_SEC ? 16 : 4);

  const advanceClock = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (isScrubbing.get()) return;
      const nextSec = timeSec.get() + (speed * (timeSincePreviousFrame ?? 0)) / 1000;
      timeSec.set(Math.min(durationSec, nextSec));
      if (nextSec >= durationSec) scheduleOnRN(setIsPlaying, false);
    },
    [durationSec, isScrubbing, speed, timeSec],
  );
  const frameCallback = useFrameCallback(advanceClock, false);
  useEffect(() => frameCallback.setActive(isPlaying), [frameCallback, isPlaying]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') setIsPlaying(false);
      });
      return () => {
        subscription.remove();
        setIsPlaying(false);
      };
    }, []),
  );

  // Removing the slowest ghost shortens a race.
  useEffect(() => timeSec.set((current) => Math.min(current, durationSec)), [durationSec, timeSec]);

  function togglePlaying(): void {
    if (!isPlaying && timeSec.get() >= durationSec) timeSec.set(0);
    setIsPlaying(!isPlaying);
  }

  function seekTo(targetSec: number): void {
    timeSec.set(Math.min(durationSec, Math.max(0, targetSec)));
  }

  return {
    timeSec,
    isScrubbing,
    durationSec,
    isPlaying,
    speed,
    setSpeed,
    setIsPlaying,
    togglePlaying,
    seekTo,
  };
}

/**
 * The replay clock as React state, a few times a second. Only the small components that show text
 * call it, so the screen around them does not render.
 */
export function useReadoutTimeSec({ timeSec, durationSec, speed, isPlaying }: Playback): number {
  const [readoutSec, setReadoutSec] = useState(0);
  const stepSec = isPlaying ? Math.max(1, speed / MAX_READOUTS_PER_SEC) : 1;
  useAnimatedReaction(
    () =>
      timeSec.get() >= durationSec ? durationSec : stepSec * Math.floor(timeSec.get() / stepSec),
    (currentSec, previousSec) => {
      if (currentSec !== previousSec) scheduleOnRN(setReadoutSec, currentSec);
    },
  );
  return readoutSec;
}
