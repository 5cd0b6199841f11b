import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { isSupportThread } from '@/domain/chat/chat';
import { useFailedAddresses } from '@/hooks/chat/useFailedMessages';

/** Links to each thread with a failed reply, including a thread that the inbox no longer lists. */
export function FailedReplyNotices(): ReactElement[] {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const chatIds = new Set(useFailedAddresses().filter(isSupportThread));
  return [...chatIds].map((chatId) => (
    <Notice
      key={chatId}
      tone="bad"
      text={t('chat.inbox.replyFailed')}
      action={{ label: t('chat.inbox.openChat'), onPress: () => navigate('SupportThread', { chatId }) }}
    />
  ));
}
