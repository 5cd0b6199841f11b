import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeField } from '@/components/accounts/CodeField';
import { Intro } from '@/components/accounts/Intro';
import { unbrokenPhone } from '@/components/accounts/unbrokenPhone';
import { Button } from '@/components/Button';
import { CODE_LIFE } from '@/domain/accounts/signInCode';
import { MINUTE } from '@/domain/time';
import { useCodeEntry } from '@/hooks/accounts/useCodeEntry';
import { useCountdown } from '@/hooks/accounts/useCountdown';
import type { AwaitedCode, PhoneStep } from '@/hooks/accounts/usePhoneStep';

type CodeStepFormProps = AwaitedCode & Pick<PhoneStep, 'resend' | 'changeNumber'>;

export function CodeStepForm({ phone, resendAt, resend, changeNumber }: CodeStepFormProps): ReactElement {
  const { t } = useTranslation();
  const entry = useCodeEntry(phone);
  const seconds = useCountdown(resendAt);
  return (
    <>
      <Intro
        icon="chatbox-ellipses-outline"
        title={t('accounts.signIn.code.title')}
        text={t('accounts.signIn.code.text', { phone: unbrokenPhone(phone) })}
      />
      <CodeField
        label={t('accounts.signIn.code.label')}
        hint={t('accounts.signIn.code.hint', { minutes: CODE_LIFE / MINUTE })}
        error={entry.error}
        value={entry.code}
        onChangeText={entry.type}
      />
      <Button
        label={t('common.signIn')}
        disabled={!entry.complete}
        busy={entry.busy}
        onPress={entry.submit}
      />
      <View>
        <Button
          compact
          look="plain"
          label={
            seconds > 0 ? t('accounts.signIn.code.resendIn', { seconds }) : t('accounts.signIn.code.resend')
          }
          disabled={seconds > 0 || entry.busy}
          busy={resend.busy}
          onPress={() => resend.run(phone)}
        />
        <Button
          compact
          look="plain"
          label={t('accounts.signIn.code.changeNumber')}
          disabled={entry.busy || resend.busy}
          onPress={changeNumber}
        />
      </View>
    </>
  );
}
