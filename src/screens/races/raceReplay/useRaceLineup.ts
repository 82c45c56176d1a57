import {
  buildRaceTimeline,
  MAX_GHOST_COUNT,
  type RaceTimeline,
  type StartMode,
} from '@tornante/core/replay/raceTimeline';
import { compareEfforts } from '@tornante/core/segments/matchSegment';
import { areConcurrent, type Segment } from '@tornante/core/segments/segment';
import { useMemo, useState } from 'react';

import { useTheme } from '../../../theme/useTheme';
import type { ColoredRacer, Racer } from './racer';

/** Everyone who can take part in a race. Memoize it. */
export interface RaceField {
  segment: Segment;
  /** The effort that gaps are measured against. */
  reference: Racer;
  /** Fastest first. */
  candidates: Racer[];
  /** In the replay until the user picks their own. */
  defaultGhosts: Racer[];
  /** Whether concurrent efforts may keep their real head starts. */
  allowsClockTime: boolean;
}

export interface RaceLineup {
  /** The reference, then the ghosts. The indexes are those of `timeline`. */
  racers: ColoredRacer[];
  timeline: RaceTimeline;
  /** A fifth ghost takes the place of the fourth. */
  toggleGhost: (id: string) => void;
  /** The ghost that the analysis compares the reference with. */
  rival: ColoredRacer | undefined;
  selectRival: (id: string) => void;
  /** Null if there is nothing to choose, because no ghost was out at the same time. */
  startMode: StartMode | null;
  setStartMode: (startMode: StartMode) => void;
}

export function useRaceLineup(field: RaceField): RaceLineup {
  const { colors } = useTheme();
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const [rivalId, selectRival] = useState<string | null>(null);
  const [chosenMode, setStartMode] = useState<StartMode>('clock');

  const { racers, timeline, startMode } = useMemo(() => {
    const { segment, reference, candidates, defaultGhosts, allowsClockTime } = field;
    const ghosts = chosenIds
      ? chosenIds.flatMap((id) => candidates.filter((candidate) => candidate.id === id))
      : defaultGhosts;
    const hasChoice = allowsClockTime && ghosts.some((ghost) => areConcurrent(ghost, reference));
    return {
      racers: [
        { ...reference, color: colors.primary },
        ...ghosts.map((ghost, index) => ({ ...ghost, color: colors.ghosts[index] })),
      ],
      timeline: buildRaceTimeline(segment, reference, ghosts, hasChoice ? chosenMode : 'together'),
      startMode: hasChoice ? chosenMode : null,
    };
  }, [field, chosenIds, chosenMode, colors]);

  const ghosts = racers.slice(1);
  function toggleGhost(id: string): void {
    const ids = ghosts.map((ghost) => ghost.id);
    setChosenIds(
      ids.includes(id)
        ? ids.filter((otherId) => otherId !== id)
        : [...ids.slice(0, MAX_GHOST_COUNT - 1), id],
    );
  }
  const rival = ghosts.find(({ id }) => id === rivalId) ?? [...ghosts].sort(compareEfforts).at(0);
  return { racers, timeline, toggleGhost, rival, selectRival, startMode, setStartMode };
}
