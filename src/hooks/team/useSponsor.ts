import { useTranslation } from 'react-i18next';

import type { Sponsorship } from '@/domain/team/firstLine';
import { call } from '@/services/call';
import { watchSponsorships } from '@/services/team/firstLine';

import { type Action, useAction } from '../useAction';
import { useLive } from '../useLive';
import { useSession } from '../useSession';

interface OwnSponsor {
  confirmed: Sponsorship | undefined;
  /** Partners under whom support has registered this phone, and whom the person has not answered yet. */
  offers: Sponsorship[];
}

export function useSponsor(): OwnSponsor {
  const phone = useSession().user?.phone;
  const { data = [] } = useLive(['sponsorships', phone], phone ? watchSponsorships(phone) : null);
  const confirmed = data.find(({ status }) => status === 'joined');
  return { confirmed, offers: confirmed ? [] : data };
}

export function useSponsorConfirmation({ id }: Sponsorship): Action {
  const { t } = useTranslation();
  return useAction(() => call('confirmSponsor', { id }), { done: t('team.sponsor.confirmed') });
}

export function useSponsorRemoval({ id, sponsorName, status }: Sponsorship): Action {
  const { t } = useTranslation();
  const isConfirmed = status === 'joined';
  return useAction(() => call('leaveSponsor', { id }), {
    question: () => ({
      title: t(isConfirmed ? 'team.sponsor.leaveQuestion.title' : 'team.sponsor.declineTitle'),
      text: t('team.sponsor.leaveQuestion.text', { name: sponsorName }),
      action: t(isConfirmed ? 'team.sponsor.leave' : 'team.sponsor.declineAction'),
      destructive: true,
    }),
    done: t(isConfirmed ? 'team.sponsor.left' : 'team.sponsor.declined'),
  });
}
