import { reasonOf } from '@/domain/refusals';
import { forgetAttempt, idempotencyKey } from '@/stores/drafts';

/**
 * Calls `send` with the key stored for `draftId` and `content`. If the record created with that key has
 * since been erased or has changed owner, retries once with a new key.
 */
export async function sendIdempotently<Result>(
  draftId: string,
  content: unknown,
  send: (key: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await send(idempotencyKey(draftId, content));
  } catch (error) {
    if (reasonOf(error) !== 'idempotencyKeyConflict') throw error;
    forgetAttempt(draftId);
    return send(idempotencyKey(draftId, content));
  }
}
