import { MAX_BLOCKED } from '@/domain/businessChats/businessChat';
import { Refusal } from '@/domain/refusals';

import { documentAt, writeNow } from '../documents';
import { ensureSession } from '../session';

export async function changeBlocked(change: (blockedIds: string[]) => string[]): Promise<void> {
  const uid = await ensureSession();
  return writeNow(async (transaction) => {
    const profile = await transaction.get(documentAt(`users/${uid}`));
    const blockedIds = [...new Set(change(profile.get('blockedIds')))];
    if (blockedIds.length > MAX_BLOCKED) throw new Refusal({ reason: 'tooManyBlocked' });
    transaction.update(profile.ref, { blockedIds });
  });
}
