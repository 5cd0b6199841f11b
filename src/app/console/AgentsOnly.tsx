import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatePanel } from '@/components/StatePanel';
import { useIsAgent } from '@/hooks/console/useIsAgent';

interface AgentsOnlyProps {
  children: ReactNode;
}

/** Takes other people's data off an open screen as soon as the role is revoked. */
export function AgentsOnly({ children }: AgentsOnlyProps): ReactNode {
  const { t } = useTranslation();
  return useIsAgent() ? (
    children
  ) : (
    <StatePanel
      icon="lock-closed-outline"
      title={t('console.closed.title')}
      text={t('console.closed.text')}
    />
  );
}
