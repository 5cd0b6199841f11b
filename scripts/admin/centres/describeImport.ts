import type { CentreDetails } from '@/domain/map/centre';

import type { Outcome, Plan, StoredCentre } from './planImport';

const LEFT_ALONE: Partial<Record<Outcome, string>> = {
  editedBySupport: 'edited by support',
  removedBySupport: 'removed by support',
};

const leftAlone = (why: string, { name, address }: CentreDetails): string =>
  `Left alone, ${why}: ${name} (${address})`;

export function describeImport({ steps, notInFile }: Plan<StoredCentre>): string {
  const reports = [
    ...steps.flatMap(({ outcome, listed }) =>
      LEFT_ALONE[outcome] ? [leftAlone(`${LEFT_ALONE[outcome]}, line ${listed.line}`, listed.details)] : [],
    ),
    ...notInFile.map((details) => leftAlone('not in the file', details)),
  ];
  const counts = (['added', 'updated', 'unchanged'] as const).map(
    (wanted) => `${steps.filter(({ outcome }) => outcome === wanted).length} ${wanted}`,
  );
  return [...reports, `${counts.join(', ')}, ${reports.length} left alone.`].join('\n');
}
