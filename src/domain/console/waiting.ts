/** How much work each of the console's sections holds. */
export interface Waiting {
  requests: number;
  chats: number;
  offices: number;
  /** Decided requests whose answer has not reached the applicant. */
  undelivered: number;
}

/** Counting stops past this, so that a count costs one read however long the queue is. */
export const MOST_COUNTED = 999;

export const formatCount = (count: number): string =>
  count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count);

/** A request whose answer is undelivered still needs an agent, so it counts with the pending ones. */
export function countBySection(waiting: Waiting): Record<'requests' | 'chats' | 'offices', number> {
  return { requests: waiting.requests + waiting.undelivered, chats: waiting.chats, offices: waiting.offices };
}
