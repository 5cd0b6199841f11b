import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Awaiting } from '@/components/Awaiting';
import { Button } from '@/components/Button';
import { StatePanel } from '@/components/StatePanel';
import { SponsorRow } from '@/components/team/SponsorRow';
import { useOpenedInvitation } from '@/hooks/team/useOpenedInvitation';
import { useSession } from '@/hooks/useSession';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { InvitedForm } from './InvitedForm';
import { JoinOffer } from './JoinOffer';

export function InvitationScreen({ navigation, route }: ScreenProps<'Invitation'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const { code } = route.params;
  const opening = useOpenedInvitation(code);
  const [registering, setRegistering] = useState(false);
  const title = t('team.invitation.title');
  const registerAnyway = (): void => navigation.replace('RequestForm', { kind: 'register' });

  if (!opening.data) {
    return (
      <Screen title={title} offlineText={null}>
        {opening.expired ? (
          <StatePanel
            icon="time-outline"
            title={t('refusals.invitationExpired')}
            text={t('team.invitation.expiredText')}
          >
            <Button label={t('team.invitation.registerAnyway')} onPress={registerAnyway} />
          </StatePanel>
        ) : (
          <Awaiting live={opening} />
        )}
      </Screen>
    );
  }

  const { sponsorName, sponsorPartnerId, standing } = opening.data;
  const showsForm = !user || registering;
  return (
    <Screen title={title} layout="form" offlineText={showsForm ? t('requests.form.offline') : undefined}>
      <SponsorRow
        framed
        caption={t('team.invitation.from')}
        name={sponsorName}
        partnerId={sponsorPartnerId}
      />
      {showsForm ? (
        <InvitedForm code={code} onRegisterAnyway={registerAnyway} />
      ) : (
        <JoinOffer
          standing={standing}
          join={opening.join}
          onRegister={user.partnerId ? undefined : () => setRegistering(true)}
        />
      )}
    </Screen>
  );
}
