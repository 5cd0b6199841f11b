import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { Answer, Verdict } from '@/domain/console/decision';
import type { RefusalDetails, RefusalReason } from '@/domain/refusals';
import type { Team } from '@/domain/settings';
import type { Receipt, SubmissionCollection } from '@/domain/submissions';
import type { User } from '@/domain/user';
import { textsIn } from '@/i18n/texts';

import { db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { findPerson } from '../console/findPerson';
import { soleActionRecord, stampAction } from '../console/supportActions';
import { expiryFromNow } from './expiry';

interface Decision {
  collection: SubmissionCollection;
  id: string;
  agent: User;
  verdict: Verdict;
  answer: Answer | Pick<Answer, 'note'>;
  /**
   * Runs in the transaction once the submission is known to be pending, and may read and then write.
   * It gives further changes to the submission or, before any write, a refusal.
   */
  alongside?: (
    transaction: Transaction,
    submission: DocumentSnapshot,
  ) => Promise<{ changes: object } | RefusalDetails>;
}

type Outcome = 'decided' | 'repeated' | (RefusalDetails & { decidedBy?: string | null });

const TOO_LATE: Record<Exclude<Receipt['status'], 'pending'>, RefusalReason> = {
  processed: 'alreadyProcessed',
  approved: 'alreadyApproved',
  rejected: 'alreadyRejected',
  withdrawn: 'alreadyWithdrawn',
};

/**
 * Decides a pending request or office, once. The same decision from the same agent is `repeated`, as
 * after a lost reply. Any other is refused, saying who came first.
 */
export async function decideSubmission(team: Team, decision: Decision): Promise<'decided' | 'repeated'> {
  const { collection, id, agent, verdict, answer, alongside } = decision;
  const target = db().collection(collection).doc(id);
  // The submitter reads the submission, so who decided it is kept apart.
  const record = soleActionRecord(target);

  const outcome = await db().runTransaction<Outcome>(async (transaction) => {
    const submission = await transaction.get(target);
    if (!submission.exists) return { reason: 'notFound' };
    const status: Receipt['status'] = submission.get('status');
    if (status !== 'pending') {
      const decidedBy: string | null = (await transaction.get(record)).get('agentUid') ?? null;
      const sameAnswer = Object.entries(answer).every(([name, value]) => submission.get(name) === value);
      return decidedBy === agent.id && status === verdict && sameAnswer
        ? 'repeated'
        : { reason: TOO_LATE[status], decidedBy };
    }

    const more = (await alongside?.(transaction, submission)) ?? { changes: {} };
    if ('reason' in more) return more;
    transaction.update(target, {
      ...more.changes,
      ...answer,
      status: verdict,
      expireAt: expiryFromNow(team),
    });
    transaction.set(record, stampAction(team, { agentUid: agent.id, action: verdict, target: target.path }));
    return 'decided';
  });
  if (typeof outcome === 'string') return outcome;

  const { reason, decidedBy, ...details } = outcome;
  if (decidedBy === undefined) throw refusal(reason, details);
  const name = (await findPerson(decidedBy))?.fullName ?? textsIn(agent.locale)('console.formerAgent');
  throw refusal(reason, { values: { name } });
}
