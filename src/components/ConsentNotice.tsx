import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContactPurpose } from '@/domain/consent/consent';
import { space } from '@/styles/theme';

import { Button } from './Button';
import { Notice } from './Notice';

interface ConsentNoticeProps {
  purpose: ContactPurpose;
  onAgree: () => void;
  onRead: () => void;
}

/** Stands before the first call or message, until the person presses its button. */
export function ConsentNotice({ purpose, onAgree, onRead }: ConsentNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Notice
        icon="shield-checkmark-outline"
        text={t(`consent.notice.${purpose}`)}
        action={{ label: t('consent.read'), onPress: onRead }}
      />
      <Button label={t(`consent.agree.${purpose}`)} onPress={onAgree} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md },
});
