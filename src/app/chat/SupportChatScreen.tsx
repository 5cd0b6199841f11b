import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Aside } from '@/components/chat/Aside';
import { ConsentNotice } from '@/components/ConsentNotice';
import { IconButton } from '@/components/IconButton';
import { StatePanel } from '@/components/StatePanel';
import { OWN_THREAD } from '@/domain/chat/chat';
import type { Line } from '@/domain/chat/timeline';
import { useThread } from '@/hooks/chat/useThread';
import { useIsAgent } from '@/hooks/console/useIsAgent';
import { useContactConsent } from '@/hooks/useContactConsent';
import { useLocale } from '@/hooks/useLocale';
import { colors, space } from '@/styles/theme';
import { formatDate } from '@/utils/dates';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { ChatView } from './ChatView';
import { ThreadBar } from './ThreadBar';
import { agentName } from './threadTexts';

export function SupportChatScreen({ navigation }: ScreenProps<'SupportChat'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { data: thread } = useThread(OWN_THREAD);
  const { agreed, agree } = useContactConsent('supportChat');
  const isAgent = useIsAgent();
  const names = thread?.names;
  const getAuthor = useCallback(
    (line: Line) => (line.fromSupport ? agentName(names, line, t) : null),
    [names, t],
  );
  return (
    <Screen
      title={t('chat.support.title')}
      layout="bare"
      offlineText={null}
      actions={
        <IconButton
          icon="call-outline"
          color="onBrand"
          label={t('home.tiles.tollFree.title')}
          onPress={() => navigation.navigate('CallSupport')}
        />
      }
    >
      <ChatView
        address={OWN_THREAD}
        getAuthor={getAuthor}
        renderBar={(newestId) => isAgent && thread && <ThreadBar thread={thread} newestId={newestId} />}
        empty={
          <StatePanel
            icon="chatbubbles-outline"
            title={t('chat.support.empty.title')}
            text={t('chat.support.empty.text')}
          />
        }
        intro={
          thread && (
            <Aside
              icon="shield-checkmark-outline"
              text={t('chat.support.consentGiven', { date: formatDate(thread.consentAt, locale) })}
              action={{ label: t('chat.support.viewConsent'), onPress: () => navigation.navigate('Consent') }}
            />
          )
        }
        gate={
          !agreed && (
            <ScrollView style={styles.gate} contentContainerStyle={styles.notice}>
              <ConsentNotice
                purpose="supportChat"
                onAgree={agree}
                onRead={() => navigation.navigate('ConsentText')}
              />
            </ScrollView>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gate: { flexGrow: 0, flexShrink: 0, maxHeight: '80%', backgroundColor: colors.card },
  notice: { padding: space.lg },
});
