import type { ConsentEvent, ConsentState, ContactConsent } from '../consent/consent';

/** A line of a person's own history. */
export interface HistoryEntry extends Pick<
  ConsentEvent,
  'id' | 'action' | 'purpose' | 'version' | 'locale' | 'at' | 'attestedBy'
> {
  /** Logged on the device, and not yet on the server. */
  unsent?: boolean;
}

export type ConsentStanding = 'given' | 'withdrawn' | 'none' | 'unknown';

/** Newest first: what only the device knows, then what the server has recorded. */
export function joinHistory(unsent: ContactConsent[], recorded: HistoryEntry[]): HistoryEntry[] {
  const waiting = unsent
    .filter(({ key }) => !recorded.some(({ id }) => id === key))
    .map<HistoryEntry>(({ key, purpose, consentVersion, locale, agreedAt }) => ({
      id: key,
      action: 'grant',
      purpose,
      version: consentVersion,
      locale,
      at: agreedAt,
      attestedBy: null,
      unsent: true,
    }));
  return [...waiting.reverse(), ...recorded];
}

/** A guest's grant can join an account after a later withdrawal, so the state counts beside the history. */
export function standingOf(
  history: HistoryEntry[] | undefined,
  state: ConsentState | null | undefined,
): ConsentStanding {
  if (history?.[0]?.action === 'grant' || Object.keys(state?.purposes ?? {}).length > 0) return 'given';
  if (!history) return 'unknown';
  return history.length > 0 ? 'withdrawn' : 'none';
}
