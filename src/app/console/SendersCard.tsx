import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { AwaitingPart } from '@/components/console/AwaitingPart';
import { CopyRow } from '@/components/console/CopyRow';
import { ListRow } from '@/components/ListRow';
import type { Person, RequestPeople } from '@/domain/console/contracts';
import { dialUrl, formatPhone } from '@/domain/phone';
import type { RegistrationRequest } from '@/domain/requests/request';
import { useHandOff } from '@/hooks/useHandOff';
import type { Live } from '@/types/live';

interface SendersCardProps {
  request: RegistrationRequest;
  people: Live<RequestPeople>;
}

function unnamedSender({
  kind,
  submittedBy,
}: RegistrationRequest): 'guest' | 'invitationPage' | 'formerPartner' {
  if (kind === 'firstLine') return 'formerPartner';
  return submittedBy ? 'guest' : 'invitationPage';
}

export function SendersCard({ request, people }: SendersCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { open } = useHandOff();
  const { submittedBy, applicantName } = request;
  const { submitter, sponsor } = people.data ?? {};
  const describe = ({
    fullName,
    phone,
    partnerId,
  }: Person): Omit<ComponentProps<typeof CopyRow>, 'label'> => ({
    value: fullName,
    detail: [formatPhone(phone), partnerId && t('console.request.partnerId', { id: partnerId })]
      .filter(Boolean)
      .join(' · '),
    onCall: () => open(dialUrl(phone)),
  });
  return (
    <Card flush title={t('console.request.people')}>
      {people.data ? (
        <CopyRow
          label={t('console.request.submitter')}
          {...(submitter ? describe(submitter) : { value: t(`console.request.${unnamedSender(request)}`) })}
        />
      ) : (
        <AwaitingPart live={people} />
      )}
      {sponsor && <CopyRow divided label={t('console.request.sponsor')} {...describe(sponsor)} />}
      {submittedBy ? (
        <ListRow
          divided
          title={t('console.request.sendersRequests')}
          onPress={() =>
            navigate('PersonRequests', { uid: submittedBy, name: submitter?.fullName ?? applicantName })
          }
        />
      ) : null}
    </Card>
  );
}
