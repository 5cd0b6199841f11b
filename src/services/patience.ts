import pTimeout from 'p-timeout';

import { SECOND } from '@/domain/time';

/** Long enough for a function's cold start on a weak connection. */
const PATIENCE = 20 * SECOND;

/** Turns Firebase's silence into an outage. The work itself goes on, so it must be safe to repeat. */
export function withinPatience<Result>(
  work: Promise<Result>,
  milliseconds: number = PATIENCE,
): Promise<Result> {
  return pTimeout(work, { milliseconds });
}
