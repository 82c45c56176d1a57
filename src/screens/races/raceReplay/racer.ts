import type { Effort } from '@tornante/core/segments/segment';

export interface Racer extends Effort {
  id: string;
  /** What lists and sentences call the racer, such as "You" or "Luca Ferrari". */
  label: string;
  /** For the initials. */
  displayName: string;
  isViewer: boolean;
}

/** A racer in the replay. */
export interface ColoredRacer extends Racer {
  color: string;
}
