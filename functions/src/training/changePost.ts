import type { DocumentData, Query, Transaction } from 'firebase-admin/firestore';

import type { RefusalReason } from '@/domain/refusals';
import type { Team } from '@/domain/settings';
import { FEED_PATH, MOST_PROJECTS, POSTS_FOR_GUESTS, POSTS_PATH } from '@/domain/training/news';

import { db } from '../common/firebase';
import { refusal } from '../common/refusal';
import { newActionRecord, soleActionRecord, stampAction } from '../console/supportActions';

interface PostChange {
  id: string;
  agentUid: string;
  action: 'published' | 'edited' | 'deleted';
  /** The fields that are set. Null deletes the post. */
  fields: DocumentData | null;
}

/** One may be the post that changes, and one more tells whether there are older ones. */
const POSTS_READ = POSTS_FOR_GUESTS + 2;

async function readLatest(transaction: Transaction): Promise<DocumentData[]> {
  const latest = (project: boolean): Query =>
    db().collection(POSTS_PATH).where('project', '==', project).orderBy('sentAt', 'desc').limit(POSTS_READ);
  const found = [await transaction.get(latest(true)), await transaction.get(latest(false))];
  return found.flatMap(({ docs }) => docs.map((post) => ({ ...post.data(), id: post.id })));
}

function feedOf(posts: DocumentData[]): object {
  const ordered = [...posts].sort(
    (one, other) =>
      Number(other.project) - Number(one.project) || other.sentAt.toMillis() - one.sentAt.toMillis(),
  );
  return { posts: ordered.slice(0, POSTS_FOR_GUESTS), hasOlder: ordered.length > POSTS_FOR_GUESTS };
}

/** Changes a post and the guests' feed in one transaction, so that the two never disagree. */
export async function changePost(team: Team, { id, agentUid, action, fields }: PostChange): Promise<null> {
  const feed = db().doc(FEED_PATH);
  const target = db().collection(POSTS_PATH).doc(id);
  const record = action === 'published' ? soleActionRecord(target) : newActionRecord();

  const reason = await db().runTransaction<RefusalReason | null>(async (transaction) => {
    // Reading the feed makes changes to different posts take turns.
    const [, stored, recorded] = await transaction.getAll(feed, target, record);
    const before = stored?.data();
    // The record outlives the post, so a delayed duplicate request cannot recreate a deleted post.
    if (action === 'published' && !before && recorded?.exists) return 'idempotencyKeyConflict';
    if (action === 'published' && before) return null;
    if (action !== 'published' && !before) return action === 'edited' ? 'notFound' : null;

    const others = (await readLatest(transaction)).filter((post) => post.id !== id);
    const after = fields && { ...before, ...fields };
    if (after?.project && others.filter(({ project }) => project).length >= MOST_PROJECTS)
      return 'tooManyProjects';

    if (after) transaction.set(target, after);
    else transaction.delete(target);
    transaction.set(feed, feedOf(after ? [{ ...after, id }, ...others] : others));
    transaction.create(record, stampAction(team, { agentUid, action, target: target.path }));
    return null;
  });
  if (reason) throw refusal(reason, { values: { most: MOST_PROJECTS } });
  return null;
}
