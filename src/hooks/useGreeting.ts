import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { givenName, partOfDay } from '@/domain/greeting';
import { onReconnect } from '@/stores/network';

import { useSession } from './useSession';

export function useGreeting(): string {
  const { t } = useTranslation();
  const { user } = useSession();
  // The hour is read again whenever the app comes to the front.
  const part = useSyncExternalStore(onReconnect, () => partOfDay(new Date().getHours()));
  return [t(`home.greeting.${part}`), givenName(user?.fullName ?? '')].filter(Boolean).join(', ');
}
