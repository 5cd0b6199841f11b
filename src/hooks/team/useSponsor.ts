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
  return {
    confirmed: data.find(({ status }) => status === 'joined'),
    offers: data.filter(({ status }) => status === 'registered'),
  };
}

export function useSponsorConfirmation({ id }: Sponsorship): Action {
  const { t } = useTranslation();
  return useAction(() => call('confirmSponsor', { id }), { done: t('team.sponsor.confirmed') });
}

export function useSponsorRemoval({ id, sponsorName }: Sponsorship): Action {
  const { t } = useTranslation();
  return useAction(() => call('leaveSponsor', { id }), {
    question: () => ({
      title: t('team.sponsor.leaveQuestion.title'),
      text: t('team.sponsor.leaveQuestion.text', { name: sponsorName }),
      action: t('team.sponsor.leave'),
      destructive: true,
    }),
    done: t('team.sponsor.left'),
  });
}
