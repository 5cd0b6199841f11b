import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { SECOND } from '@/domain/time';
import { nudgeFirestore } from '@/services/backend';
import { queryClient } from '@/services/queryClient';
import type { Live, Watch } from '@/types/live';
import { shareUnchanged } from '@/utils/structuralSharing';

import { useOnline, useOnReconnect } from './useNetwork';
import { useSession } from './useSession';

/** After this long without an answer, Firebase counts as unreachable. */
const SILENCE = 10 * SECOND;

/** Identifies a listener and its cached value. One that the rules ended stays ended, so a new role needs a new one. */
export function useLiveSubject(key: readonly unknown[]): string {
  const { uid, user } = useSession();
  return hashKey([uid, user?.role, ...key]);
}

/**
 * Listens for as long as the component is mounted. `key` must hold everything that `watch` depends on.
 * With a null `watch` nothing is asked, and the data is `unasked`. Without `merge`, a snapshot replaces the data.
 */
export function useLive<Value>(
  key: readonly unknown[],
  watch: Watch<Value> | null,
  unasked?: Value,
  merge?: (previous: Value, snapshot: Value) => Value,
): Live<Value> {
  const online = useOnline();
  const asked = watch !== null;
  const subject = useLiveSubject(asked ? key : []);
  const [attempt, setAttempt] = useState(0);
  const run = `${attempt} ${subject}`;
  const [heard, setHeard] = useState<{ subject: string; value: Value } | null>(null);
  const [trouble, setTrouble] = useState<{ run: string; error: Error | null } | null>(null);

  const listen = useEffectEvent<Watch<Value>>((onValue, onError) => watch?.(onValue, onError) ?? (() => {}));
  const applySnapshot = useEffectEvent((previous: Value | undefined, snapshot: Value) =>
    merge && previous ? merge(previous, snapshot) : snapshot,
  );
  useEffect(() => {
    if (!asked) return;
    const silence = setTimeout(() => setTrouble({ run, error: null }), SILENCE);
    let last = queryClient.getQueryData<Value>([subject]);
    let hasSnapshot = false;
    const stop = listen(
      (fresh) => {
        clearTimeout(silence);
        // Unchanged rows keep their identity, and a screen opened again starts from the cached copy.
        const value = shareUnchanged(last, applySnapshot(last, fresh));
        queryClient.setQueryData([subject], value);
        if (hasSnapshot && value === last) return;
        hasSnapshot = true;
        last = value;
        setHeard({ subject, value });
        setTrouble(null);
      },
      (error) => {
        clearTimeout(silence);
        setTrouble({ run, error });
      },
    );
    return () => {
      clearTimeout(silence);
      stop();
    };
  }, [asked, run, subject]);

  const troubled = trouble?.run === run;
  const error = troubled ? trouble.error : null;
  useOnReconnect(() => {
    if (error) setAttempt(attempt + 1);
  });
  const retry = (): void => {
    nudgeFirestore();
    setAttempt(attempt + 1);
  };

  if (!asked) return { data: unasked, status: 'ready', error: null, retry };
  const data = heard?.subject === subject ? heard.value : queryClient.getQueryData<Value>([subject]);
  if (error) return { data, status: 'error', error, retry };
  if (data !== undefined) return { data, status: 'ready', error, retry };
  return { data, status: troubled || !online ? 'offline' : 'loading', error, retry };
}

/** Listens with nothing to draw, and hands on each value that the server confirms. */
export function useLiveEffect<Value>(
  key: readonly unknown[],
  watch: Watch<Value> | null,
  onValue: (value: Value) => void,
): void {
  const { data } = useLive(key, watch);
  const handOn = useEffectEvent(onValue);
  useEffect(() => {
    if (data !== undefined) handOn(data);
  }, [data]);
}
