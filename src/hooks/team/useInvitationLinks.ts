import { useNavigation } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { codeInLink } from '@/domain/team/invitationCode';

/** Opens the invitation that started the app, and each one that arrives later. No other link opens a screen. */
export function useInvitationLinks(): void {
  const navigation = useNavigation();
  const follow = useEffectEvent((url: string | null) => {
    const code = codeInLink(url ?? '');
    if (!code) return;
    // The system keeps the last link, and would hand it over again when the app is remounted after a crash.
    clearInitialURL();
    // iOS presents a screen that is pushed over a modal as another modal.
    const currentRoute = navigation.getState()?.routes.at(-1)?.name;
    if (currentRoute === 'WebSheet' || currentRoute === 'CallSupport') navigation.goBack();
    navigation.navigate('Invitation', { code });
  });
  useEffect(() => {
    // Unlike getInitialURL, this also knows a link that came between the launch and now.
    follow(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, []);
}
