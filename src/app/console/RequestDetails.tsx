import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { VerdictButtons } from '@/components/console/VerdictButtons';
import type { RequestVerdict } from '@/domain/console/contracts';
import type { QueuedRequest } from '@/domain/console/delivery';
import { useRequestPeople } from '@/hooks/console/useRequestPeople';
import { colors, space } from '@/styles/theme';

import { AnswerCard } from './AnswerCard';
import { ApplicantCard } from './ApplicantCard';
import { ConsentEvidenceCard } from './ConsentEvidenceCard';
import { OtherRequestsCard } from './OtherRequestsCard';
import { RequestDecisionSheet } from './RequestDecisionSheet';
import { SendersCard } from './SendersCard';

interface RequestDetailsProps {
  request: QueuedRequest;
}

export function RequestDetails({ request }: RequestDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate, goBack, isFocused } = useNavigation();
  const people = useRequestPeople(request);
  const [verdict, setVerdict] = useState<RequestVerdict | null>(null);
  const { status, phone, erasedAt } = request;
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.cards}>
        <ApplicantCard request={request} />
        {(status === 'processed' || status === 'rejected') && (
          <AnswerCard request={request} decision={people.data?.decision} />
        )}
        {!erasedAt && (
          <>
            <SendersCard request={request} people={people} />
            <OtherRequestsCard request={request} />
          </>
        )}
        <ConsentEvidenceCard request={request} />
        {!erasedAt && (
          <Button
            compact
            look="caution"
            icon="trash-outline"
            label={t('console.erase.title')}
            onPress={() => navigate('Erasure', { phone })}
          />
        )}
      </ScrollView>
      {status === 'pending' && (
        <View style={styles.verdicts}>
          <VerdictButtons accepting="processed" onChoose={setVerdict} />
        </View>
      )}
      {verdict && (
        <RequestDecisionSheet
          request={request}
          verdict={verdict}
          onClose={() => setVerdict(null)}
          onDecided={() => isFocused() && goBack()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md, padding: space.lg },
  verdicts: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
