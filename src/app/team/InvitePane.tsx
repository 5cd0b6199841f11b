import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveList } from '@/components/LiveList';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import { StatePanel } from '@/components/StatePanel';
import { InvitationCard } from '@/components/team/InvitationCard';
import { InvitationQr } from '@/components/team/InvitationQr';
import type { Invitation } from '@/domain/team/invitation';
import type { User } from '@/domain/user';
import { useInvitations, useInvitationSharing, useRevocation } from '@/hooks/team/useInvitations';
import { useHandOff } from '@/hooks/useHandOff';
import { useLocale } from '@/hooks/useLocale';
import { useServerNow } from '@/hooks/useServerNow';

import { Sheet } from '../shell/Sheet';
import { InviteCard } from './InviteCard';
import { LabelSheet } from './LabelSheet';
import { SponsorOffers } from './SponsorOffers';

interface InvitePaneProps {
  user: User;
}

export function InvitePane({ user }: InvitePaneProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const locale = useLocale();
  const now = useServerNow();
  const { copy } = useHandOff();
  const invitations = useInvitations(user.id);
  const share = useInvitationSharing();
  const revocation = useRevocation();
  const [opened, setOpened] = useState<{ sheet: 'qr' | 'label'; invitation: Invitation } | null>(null);
  const close = (): void => setOpened(null);
  return (
    <>
      <LiveList
        live={invitations}
        header={
          <>
            <SponsorOffers />
            {!user.partnerId && (
              <Notice
                icon="id-card-outline"
                title={t('refusals.partnerIdMissing')}
                text={t('team.noId.links')}
                action={{ label: t('team.noId.action'), onPress: () => navigate('EditProfile') }}
              />
            )}
            <InviteCard />
            {invitations.data?.length ? <SectionTitle>{t('team.invite.list')}</SectionTitle> : null}
          </>
        }
        renderItem={(invitation) => (
          <InvitationCard
            invitation={invitation}
            now={now}
            locale={locale}
            revoking={revocation.busyWith === invitation.code}
            onLabel={() => setOpened({ sheet: 'label', invitation })}
            onShare={() => share(invitation)}
            onCopy={() => copy(invitation.url)}
            onQr={() => setOpened({ sheet: 'qr', invitation })}
            onRevoke={() => revocation.run(invitation.code)}
          />
        )}
        empty={
          <StatePanel
            icon="paper-plane-outline"
            title={t('team.invite.empty.title')}
            text={t('team.invite.empty.text')}
          />
        }
      />
      {opened?.sheet === 'label' && <LabelSheet invitation={opened.invitation} onClose={close} />}
      {opened?.sheet === 'qr' && (
        <Sheet title={t('team.invitation.title')} onClose={close}>
          <InvitationQr invitation={opened.invitation} />
        </Sheet>
      )}
    </>
  );
}
