import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DAY, HOUR, MINUTE } from '@/domain/time';

import { StatusPill } from '../StatusPill';

interface WaitPillProps {
  /** In milliseconds. */
  waited: number;
}

const UNITS = [
  ['days', DAY],
  ['hours', HOUR],
  ['minutes', MINUTE],
] as const;

/** How long someone has waited for support. It turns red after a day. */
export function WaitPill({ waited }: WaitPillProps): ReactElement {
  const { t } = useTranslation();
  const [unit, length] = UNITS.find(([, least]) => waited >= least) ?? (['now', MINUTE] as const);
  return (
    <StatusPill
      tone={waited < DAY ? 'waiting' : 'bad'}
      label={t(`console.queue.age.${unit}`, { amount: Math.floor(waited / length) })}
    />
  );
}
