import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { AwaitingPart } from '@/components/console/AwaitingPart';
import { Copy } from '@/components/Copy';
import { ListRow } from '@/components/ListRow';
import { SubmissionStatus } from '@/components/registration/SubmissionStatus';
import type { RegistrationRequest } from '@/domain/requests/request';
import { useOtherRequests } from '@/hooks/console/useOtherRequests';
import { useLocale } from '@/hooks/useLocale';
import { formatMoment } from '@/utils/dates';

import type { RootRoutes } from '../routes';

interface OtherRequestsCardProps {
  request: RegistrationRequest;
}

export function OtherRequestsCard({ request }: OtherRequestsCardProps): ReactElement {
  const { t } = useTranslation();
  const { push } = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  const locale = useLocale();
  const others = useOtherRequests(request);
  const none = others.data?.length === 0;
  return (
    <Card flush={!none} title={t('console.request.others')}>
      {!others.data && <AwaitingPart live={others} />}
      {none && (
        <Copy variant="small" color="textSecondary">
          {t('console.request.noOthers')}
        </Copy>
      )}
      {others.data?.map(({ id, kind, status, createdAt }, index) => (
        <ListRow
          key={id}
          title={t(`common.requestKind.${kind}`)}
          subtitle={formatMoment(createdAt, locale)}
          trailing={<SubmissionStatus status={status} />}
          divided={index > 0}
          onPress={() => push('Request', { id })}
        />
      ))}
    </Card>
  );
}
