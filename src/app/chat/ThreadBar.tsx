import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import type { SupportThread } from '@/domain/chat/chat';
import { useResolution } from '@/hooks/chat/useResolution';
import { colors, space } from '@/styles/theme';

import { askerName } from './threadTexts';

interface ThreadBarProps {
  thread: SupportThread;
  /** The newest stored message on the screen. */
  newestId: string | undefined;
}

export function ThreadBar({ thread, newestId }: ThreadBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resolve, reopen } = useResolution(thread, () => navigation.isFocused() && navigation.goBack());
  return (
    <View style={styles.bar}>
      <ButtonRow>
        <Button
          compact
          look="secondary"
          icon="documents-outline"
          label={t('chat.inbox.requests')}
          onPress={() =>
            navigation.navigate('PersonRequests', { uid: thread.ownerId, name: askerName(thread, t) })
          }
        />
        {thread.status === 'resolved' ? (
          <Button
            compact
            look="secondary"
            label={t('chat.inbox.reopen')}
            busy={reopen.busy}
            onPress={reopen.run}
          />
        ) : (
          <Button
            compact
            look="accept"
            icon="checkmark"
            label={t('chat.inbox.resolve')}
            disabled={!newestId}
            busy={resolve.busy}
            onPress={() => newestId && resolve.run(newestId)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
