import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Intro } from '@/components/accounts/Intro';
import { TextField } from '@/components/TextField';
import { readCode } from '@/domain/team/invitationCode';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';

export function InvitationCodeScreen({ navigation }: ScreenProps<'InvitationCode'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const { code, fault } = readCode(typed);
  const open = (): void => {
    setTried(true);
    if (code) navigation.navigate('Invitation', { code });
  };
  return (
    <Screen title={t('team.code.title')} layout="form">
      <Intro icon="ticket-outline" title={t('team.code.heading')} text={t('team.code.text')} />
      <TextField
        label={t('team.code.label')}
        hint={t('team.code.hint')}
        error={tried && fault ? t(`team.code.${fault}`) : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={open}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button label={t('team.code.open')} onPress={open} />
    </Screen>
  );
}
