import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { RequestFacts } from '@/components/console/RequestFacts';
import { VerdictButtons } from '@/components/console/VerdictButtons';
import { WaitPill } from '@/components/console/WaitPill';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { Quote } from '@/components/Quote';
import { SubmissionStatus } from '@/components/registration/SubmissionStatus';
import { Touchable } from '@/components/Touchable';
import type { RequestVerdict } from '@/domain/console/contracts';
import { type QueuedRequest, UNDELIVERED } from '@/domain/console/delivery';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/styles/theme';

import { DeliveryNotice } from './DeliveryNotice';

interface QueueCardProps {
  request: QueuedRequest;
  now: number;
  onDecide: (verdict: RequestVerdict) => void;
}

export function QueueCard({ request, now, onDecide }: QueueCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const locale = useLocale();
  const { id, kind, status, note, delivery, createdAt } = request;
  const name = request.applicantName || t('requests.mine.erased');
  const pending = status === 'pending';
  const open = (): void => navigate('Request', { id });
  return (
    // A thumb may land anywhere on the card. A screen reader uses the summary's own button.
    <Pressable accessible={false} tabIndex={-1} onPress={open}>
      <Card
        title={name}
        aside={pending ? <WaitPill waited={now - createdAt} /> : <SubmissionStatus status={status} />}
      >
        <Touchable accessibilityHint={t('console.queue.open')} onPress={open} style={styles.summary}>
          <View style={styles.facts}>
            <Copy variant="label" color="brandText">
              {t(`common.requestKind.${kind}`)}
            </Copy>
            <RequestFacts request={request} locale={locale} />
          </View>
          <Icon name="chevron-forward" size={20} color="textSecondary" />
        </Touchable>
        {note ? <Quote caption={t('requests.mine.note')} text={note} /> : null}
        {delivery && UNDELIVERED.includes(delivery.state) && <DeliveryNotice request={request} />}
        {pending && <VerdictButtons accepting="processed" onChoose={onDecide} />}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  facts: { flex: 1, gap: space.xs },
});
