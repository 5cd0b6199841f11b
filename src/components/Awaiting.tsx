import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Live } from '@/types/live';

import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { StatePanel } from './StatePanel';

interface AwaitingProps {
  live: Pick<Live<unknown>, 'status' | 'retry'>;
}

/** Stands where data has not arrived: loading, offline or failed. */
export function Awaiting({ live: { status, retry } }: AwaitingProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'loading' || status === 'ready') return <Skeleton />;
  return (
    <StatePanel
      icon={status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(`common.${status}.title`)}
      text={t(`common.${status}.text`)}
    >
      <Button label={t('common.retry')} onPress={retry} />
    </StatePanel>
  );
}
