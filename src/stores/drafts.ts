import { randomUUID } from 'expo-crypto';

import { keep } from './keep';

interface Draft {
  /** As typed. The consent tick is never among them. */
  values?: object;
  /** The last try at sending it. */
  attempt?: { key: string; content: string };
}

export const draftsStore = keep<Record<string, Draft | undefined>>('drafts', 1, {});

export function readDraft<Values extends object>(id: string): Partial<Values> | undefined {
  return draftsStore.getState()[id]?.values;
}

function change(id: string, part: Draft): void {
  draftsStore.setState((drafts) => ({ [id]: { ...drafts[id], ...part } }));
}

export function saveDraft(id: string, values: object): void {
  change(id, { values });
}

export function dropDraft(id: string): void {
  if (draftsStore.getState()[id]) draftsStore.setState({ [id]: undefined });
}

/** The same content is sent under the same key, after a restart too, so a lost reply doubles nothing. */
export function idempotencyKey(id: string, sent: unknown): string {
  const content = JSON.stringify(sent);
  const earlier = draftsStore.getState()[id]?.attempt;
  if (earlier?.content === content) return earlier.key;
  const key = randomUUID();
  change(id, { attempt: { key, content } });
  return key;
}

export function forgetAttempt(id: string): void {
  change(id, { attempt: undefined });
}
