import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useBusinessChat } from '@/hooks/businessChats/useBusinessChat';
import { useContacts } from '@/hooks/businessChats/useContacts';
import { useAddMembers } from '@/hooks/businessChats/useMembership';

import type { ScreenProps } from '../routes';
import { PickerScreen } from './PickerScreen';

export function AddMembersScreen({ navigation, route }: ScreenProps<'AddChatMembers'>): ReactElement {
  const { chatId } = route.params;
  const { t } = useTranslation();
  const memberIds = useBusinessChat(chatId).data?.memberIds;
  const contacts = useContacts();
  const outsiders = useMemo(
    () => contacts.data?.filter(({ uid }) => !memberIds?.includes(uid)),
    [contacts.data, memberIds],
  );
  const [picked, setPicked] = useState<string[]>([]);
  const add = useAddMembers(chatId, () => navigation.isFocused() && navigation.goBack());
  return (
    <PickerScreen
      title={t('businessChats.details.add')}
      present={memberIds?.length ?? 1}
      contacts={{ ...contacts, data: outsiders }}
      picked={picked}
      onChange={setPicked}
      header={<Notice text={t('businessChats.details.history')} />}
      action={{ label: t('businessChats.details.addPicked'), busy: add.busy, onPress: () => add.run(picked) }}
    />
  );
}
