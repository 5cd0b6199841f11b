import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { type ChatDetails, MAX_MEMBERS } from '@/domain/businessChats/businessChat';
import { useChatExits } from '@/hooks/businessChats/useMembership';
import { useSession } from '@/hooks/useSession';
import { colors } from '@/styles/theme';

import { RenameSheet } from './RenameSheet';

interface ChatActionsProps {
  chat: ChatDetails;
}

/** The owner's controls. Any other member sees Leave alone. */
export function ChatActions({ chat }: ChatActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const owns = useSession().uid === chat.ownerId;
  const { leave, erase } = useChatExits(chat);
  const [renaming, setRenaming] = useState(false);
  const members = chat.memberIds.length;
  const working = <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.danger} />;
  return (
    <Card flush>
      {owns && (
        <ListRow
          icon="create-outline"
          title={t('businessChats.details.rename')}
          onPress={() => setRenaming(true)}
        />
      )}
      {owns && members < MAX_MEMBERS && (
        <ListRow
          divided
          icon="person-add-outline"
          title={t('businessChats.details.add')}
          onPress={() => navigation.navigate('AddChatMembers', { chatId: chat.id })}
        />
      )}
      {members > 1 && (
        <ListRow
          divided={owns}
          icon="exit-outline"
          tone="bad"
          title={t('businessChats.leave.action')}
          trailing={leave.busy ? working : null}
          onPress={leave.run}
        />
      )}
      {owns && (
        <ListRow
          divided
          icon="trash-outline"
          tone="bad"
          title={t('businessChats.delete.action')}
          trailing={erase.busy ? working : null}
          onPress={erase.run}
        />
      )}
      {renaming && <RenameSheet chat={chat} onClose={() => setRenaming(false)} />}
    </Card>
  );
}
