import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/styles/theme';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Copy } from './Copy';

export interface Question {
  title: string;
  text: string;
  /** The label of the button that says yes. */
  action: string;
  destructive?: boolean;
}

interface QuestionDialogProps {
  question: Question;
  onAnswer: (agreed: boolean) => void;
}

export function QuestionDialog({ question, onAnswer }: QuestionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { title, text, action, destructive } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centre}
      >
        <View style={styles.dialog}>
          <Copy role="heading" variant="title">
            {title}
          </Copy>
          <Copy color="textSecondary" style={styles.text}>
            {text}
          </Copy>
          <ButtonRow>
            <Button compact look="secondary" label={t('common.cancel')} onPress={() => onAnswer(false)} />
            <Button
              compact
              look={destructive ? 'destroy' : 'primary'}
              label={action}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  dialog: { gap: space.sm, padding: space.xl, backgroundColor: colors.card, borderRadius: radius.sheet },
  text: { marginBottom: space.md },
});
