import { addMinutes } from 'date-fns/addMinutes';

const LEASE_DURATION_MIN = 15;

/** A `serverState` document of unfinished work, which `resumeHistoryWork` resumes once it expires. */
export interface Lease {
  /** `User.id`. */
  userId: string;
  /** Null if nothing is left to do. */
  leaseExpiresAt: string | null;
}

export function getLeaseExpiry(): string {
  return addMinutes(new Date(), LEASE_DURATION_MIN).toISOString();
}
