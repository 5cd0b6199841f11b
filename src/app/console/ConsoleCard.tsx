import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { CountBadge } from '@/components/CountBadge';
import { ListRow } from '@/components/ListRow';
import { countBySection, formatCount } from '@/domain/console/waiting';
import { useIsAgent } from '@/hooks/console/useIsAgent';
import { useGlance } from '@/hooks/useGlance';

import { useOpen } from '../home/useOpen';

const QUEUES = ['requests', 'chats', 'offices'] as const;

/** An agent's way into the console. It reads the device's stores alone, so Home may show it. */
export function ConsoleCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigate = useOpen();
  const { waiting } = useGlance();
  if (!useIsAgent()) return null;

  const busy = QUEUES.map((queue) => ({ queue, count: waiting ? countBySection(waiting)[queue] : 0 })).filter(
    ({ count }) => count > 0,
  );
  const total = busy.reduce((sum, { count }) => sum + count, 0);
  const summary = busy
    .map(({ queue, count }) => `${t(`home.console.sections.${queue}`)}\u00a0${formatCount(count)}`)
    .join(' · ');
  return (
    <Card flush>
      <ListRow
        icon="headset-outline"
        tone="info"
        title={t('home.console.title')}
        subtitle={summary || t(waiting ? 'home.console.clear' : 'home.console.hint')}
        trailing={total > 0 ? <CountBadge count={total} /> : undefined}
        onPress={() => navigate('Console')}
      />
    </Card>
  );
}
