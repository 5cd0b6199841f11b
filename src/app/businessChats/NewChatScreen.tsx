import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/TextField';
import { useNewChatForm } from '@/hooks/businessChats/useChatForms';
import { useContacts } from '@/hooks/businessChats/useContacts';

import type { ScreenProps } from '../routes';
import { FormFailure } from '../shell/FormFailure';
import { PickerScreen } from './PickerScreen';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation();
  const contacts = useContacts();
  const form = useNewChatForm(
    contacts.data,
    (chat) => navigation.isFocused() && navigation.replace('BusinessChat', chat),
  );
  return (
    <PickerScreen
      title={t('businessChats.new')}
      present={1}
      contacts={contacts}
      picked={form.values.memberIds}
      onChange={(memberIds) => form.set('memberIds', memberIds)}
      header={
        <TextField
          label={t('businessChats.title')}
          placeholder={t('businessChats.titleExample')}
          enterKeyHint="done"
          {...form.field('title')}
        />
      }
      failure={<FormFailure failure={form.failure} />}
      action={{ label: t('businessChats.create'), busy: form.busy, onPress: form.submit }}
    />
  );
}
