import type { AccountRefusal } from './accounts/contracts';
import type { BusinessChatRefusal } from './businessChats/contracts';
import type { ChatRefusal } from './chat/contracts';
import type { ConsoleRefusal } from './console/contracts';
import type { OfficeRefusal } from './offices/contracts';
import type { RequestRefusal } from './requests/contracts';
import type { TeamRefusal } from './team/contracts';
import type { TrainingRefusal } from './training/contracts';

export type CommonRefusal =
  | 'invalidInput'
  | 'inputTooLarge'
  | 'idempotencyKeyConflict'
  | 'consentMissing'
  | 'consentOutdated'
  | 'noSession'
  | 'signInRequired'
  | 'forbidden'
  | 'notFound'
  | 'tooManyAttempts';

export type RefusalReason =
  | CommonRefusal
  | AccountRefusal
  | BusinessChatRefusal
  | ChatRefusal
  | ConsoleRefusal
  | OfficeRefusal
  | RequestRefusal
  | TeamRefusal
  | TrainingRefusal;

/** A callable error's `details`. */
export interface RefusalDetails {
  reason: RefusalReason;
  /** What the reason's text is filled with. */
  values?: Record<string, string | number>;
  /** For `invalidInput`: each refused field with its fault. */
  fields?: Record<string, string>;
}

/** The server said no, so trying again changes nothing. Any other error is an outage. */
export class Refusal extends Error {
  constructor(readonly details: RefusalDetails) {
    super(`Refused: ${details.reason}`);
    this.name = 'Refusal';
  }
}

export function reasonOf(error: unknown): RefusalReason | null {
  return error instanceof Refusal ? error.details.reason : null;
}
