import { Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import type { DeliveryReport } from '@/domain/console/contracts';
import type { Delivery, QueuedRequest } from '@/domain/console/delivery';

import type { Dependencies } from '../common/dependencies';
import { db, entityOf } from '../common/firebase';
import { composeMail, composeSms } from './composeAnswer';
import { findRequest, requestAt } from './findRequest';

/** Stored in a transaction before the send, so that one caller alone sends and a crash leaves a trace. */
export function claimDelivery(channel: Delivery['channel'], attempt: number): object {
  return { channel, attempt, state: 'sending', at: Timestamp.now() };
}

async function send(
  { settings, mail, sms }: Dependencies,
  request: QueuedRequest,
): Promise<Delivery['state']> {
  try {
    if (request.email) await mail({ to: request.email, ...composeMail(settings.team, request) });
    else await sms({ to: request.phone, text: composeSms(settings.team, request) });
    return 'sent';
  } catch (error) {
    // A provider's message may quote the address, so only its codes are logged.
    const { name, code, responseCode } = error as Error & { code?: string; responseCode?: number };
    logger.warn('An answer was not delivered', { request: request.id, name, code, responseCode });
    return 'failed';
  }
}

/** Sends the answer whose delivery this caller has claimed, and stores how that went. */
export async function deliverAnswer(dependencies: Dependencies, id: string): Promise<DeliveryReport> {
  const request = await findRequest(id);
  if (!request?.delivery || request.erasedAt) return { delivery: null };
  const { attempt } = request.delivery;
  const state = await send(dependencies, request);
  await db().runTransaction(async (transaction) => {
    const latest = entityOf<QueuedRequest>(await transaction.get(requestAt(id)));
    const stillOurs = latest?.delivery?.attempt === attempt && latest.delivery.state === 'sending';
    if (stillOurs) transaction.update(requestAt(id), { 'delivery.state': state });
  });
  return { delivery: state };
}

export async function reportDelivery(id: string): Promise<DeliveryReport> {
  return { delivery: (await findRequest(id))?.delivery?.state ?? null };
}
