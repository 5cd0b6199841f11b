import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { usePhoneStep } from '@/hooks/accounts/usePhoneStep';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSession } from '@/hooks/useSession';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { CodeStepForm } from './CodeStepForm';
import { NameStepForm } from './NameStepForm';
import { PhoneStepForm } from './PhoneStepForm';

/** Phone, code and, the first time, a name. It then returns to the screen that asked for a sign-in. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const { form, consent, awaited, resend, changeNumber } = usePhoneStep();
  const backToPhone = awaited && !user ? changeNumber : null;
  useHardwareBack(backToPhone);

  const finished = useIsFocused() && Boolean(user?.fullName);
  const leave = useEffectEvent(() => {
    showToast(t('accounts.signIn.done'));
    navigation.goBack();
  });
  useEffect(() => {
    if (finished) leave();
  }, [finished]);

  const step = (): ReactElement | null => {
    if (user) return user.fullName ? null : <NameStepForm user={user} />;
    if (!awaited) return <PhoneStepForm form={form} consent={consent} />;
    // Each new code starts with empty cells and no error.
    return <CodeStepForm key={awaited.resendAt} {...awaited} resend={resend} changeNumber={changeNumber} />;
  };
  return (
    <Screen
      layout="form"
      title={t('accounts.signIn.title')}
      offlineText={t('accounts.signIn.offline')}
      onBack={backToPhone ?? navigation.goBack}
    >
      {step()}
    </Screen>
  );
}
