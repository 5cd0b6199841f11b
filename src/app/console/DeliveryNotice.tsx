import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { QueuedRequest } from '@/domain/console/delivery';
import { formatPhone } from '@/domain/phone';
import { useMarkingTold } from '@/hooks/console/useMarkingTold';
import { useResending } from '@/hooks/console/useResending';
import { useLocale } from '@/hooks/useLocale';
import { formatMoment } from '@/utils/dates';

interface DeliveryNoticeProps {
  request: QueuedRequest;
}

const TONES = { sending: 'waiting', sent: 'good', failed: 'bad' } as const;

export function DeliveryNotice({ request }: DeliveryNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const resending = useResending();
  const marking = useMarkingTold();
  const { id, delivery, email, phone, erasedAt } = request;
  if (!delivery || erasedAt) return null;
  const { channel, state, attempt, at } = delivery;
  const when = formatMoment(at, locale);
  if (state === 'told')
    return <Notice tone="good" icon="call-outline" title={t('console.delivery.told')} text={when} />;
  return (
    <>
      <Notice
        tone={TONES[state]}
        icon={channel === 'mail' ? 'mail-outline' : 'chatbox-outline'}
        title={t(`console.delivery.${channel}.${state}`)}
        text={`${email ?? formatPhone(phone)}\n${when}`}
      />
      <Button
        compact
        look={state === 'failed' ? 'primary' : 'secondary'}
        icon="refresh-outline"
        label={t('console.delivery.again')}
        busy={resending.busyWith?.id === id}
        onPress={() => resending.run({ id, afterAttempt: attempt })}
      />
      {state !== 'sent' && (
        <Button
          compact
          look="secondary"
          icon="checkmark-outline"
          label={t('console.delivery.told')}
          busy={marking.busyWith === id}
          onPress={() => marking.run(id)}
        />
      )}
    </>
  );
}
