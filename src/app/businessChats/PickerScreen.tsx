import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberPicker, type MemberPickerProps } from '@/components/businessChats/MemberPicker';
import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { useParts } from '@/contexts/PartsContext';
import { MAX_MEMBERS } from '@/domain/businessChats/businessChat';
import { colors, space } from '@/styles/theme';

import { Screen } from '../shell/Screen';

interface PickerScreenProps extends MemberPickerProps {
  title: string;
  /** How many are in the chat already. */
  present: number;
  failure?: ReactNode;
  action: { label: string; busy: boolean; onPress: () => void };
}

/** The frame that a new chat and new members share: the picker over a button that counts who is chosen. */
export function PickerScreen({
  title,
  present,
  failure,
  action,
  ...picker
}: PickerScreenProps): ReactElement {
  const { t } = useTranslation();
  const { KeyboardAvoidingContainer } = useParts();
  const picked = picker.picked.length;
  const room = MAX_MEMBERS - present;
  const tally =
    picked > room
      ? t('businessChats.picker.tooMany', { picked, room })
      : t('businessChats.picker.picked', { picked });
  return (
    <Screen title={title} layout="bare">
      <KeyboardAvoidingContainer style={styles.room}>
        <MemberPicker {...picker} />
        <View style={styles.footer}>
          {failure}
          <Copy
            aria-live="polite"
            variant="small"
            color={picked > room ? 'danger' : 'textSecondary'}
            centered
          >
            {picked === 0 ? t('businessChats.picker.pickSomeone') : tally}
          </Copy>
          <Button {...action} disabled={picked === 0 || picked > room} />
        </View>
      </KeyboardAvoidingContainer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: colors.card },
  footer: {
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
