import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsk } from '@/contexts/QuestionContext';

import { useSession } from '../useSession';

/** Runs what needs a partner ID. Without one, it offers the way to Profile instead. */
export function usePartnerIdGuard(): (action: () => void) => void {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user } = useSession();
  const ask = useAsk();
  return (action) => {
    if (user?.partnerId) return action();
    const question = {
      title: t('refusals.partnerIdMissing'),
      text: t('team.noId.text'),
      action: t('team.noId.action'),
    };
    void ask(question).then((agreed) => agreed && navigate('EditProfile'));
  };
}
