import { httpsCallable } from 'firebase/functions';

import type { CallableName, InputOf, OutputOf } from '@/domain/callables';
import { Refusal, type RefusalDetails } from '@/domain/refusals';

import { backend } from './backend';
import { withinPatience } from './patience';

/** Rejects with a `Refusal` when the server says no, and with any other error in an outage. */
export async function call<Name extends CallableName>(
  name: Name,
  input: InputOf<Name>,
): Promise<OutputOf<Name>> {
  try {
    const reply = await withinPatience(
      httpsCallable<InputOf<Name>, OutputOf<Name>>(backend().functions, name)(input),
    );
    return reply.data;
  } catch (error) {
    // The platform's own 404 or 429 has the same code as a refusal, but never a reason.
    const { details } = error as { details?: Partial<RefusalDetails> | null };
    throw details?.reason ? new Refusal({ ...details, reason: details.reason }) : error;
  }
}
