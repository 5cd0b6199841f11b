import { Refusal } from '@/domain/refusals';
import type { SubmissionCollection } from '@/domain/submissions';

import { documentAt, writeNow } from './documents';

export function withdrawSubmission(collection: SubmissionCollection, id: string): Promise<void> {
  return writeNow(async (transaction) => {
    const submission = await transaction.get(documentAt(`${collection}/${id}`));
    if (submission.get('status') === 'withdrawn') return;
    if (submission.get('status') !== 'pending') throw new Refusal({ reason: 'noLongerPending' });
    transaction.update(submission.ref, { status: 'withdrawn' });
  });
}
