import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConsentPurpose, ContactPurpose } from '@/domain/consent/consent';
import { colors, radius, space } from '@/styles/theme';

import { Copy } from './Copy';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ConsentBoxProps {
  purpose: Exclude<ConsentPurpose, ContactPurpose>;
  checked: boolean;
  onChange: (checked: boolean) => void;
  onRead: () => void;
}

const BOX_SIZE = 24;

/** The one consent checkbox, on every form. */
export function ConsentBox({ purpose, checked, onChange, onRead }: ConsentBoxProps): ReactElement {
  const { t } = useTranslation();
  const statement = t(`consent.statement.${purpose}`);
  return (
    <View style={styles.panel}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={statement}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <View style={[styles.box, checked && styles.ticked]}>
          {checked && <Icon name="checkmark" size={18} color="onDark" />}
        </View>
        <Copy variant="small" style={styles.statement}>
          {statement}
        </Copy>
      </Touchable>
      <Touchable onPress={() => onRead()} style={styles.link}>
        <Copy variant="label" color="brandText">
          {t('consent.read')}
        </Copy>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.brandWash, borderRadius: radius.card },
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingTop: space.lg },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 2,
    borderColor: colors.brandText,
    borderRadius: 6,
  },
  ticked: { backgroundColor: colors.brandText },
  statement: { flex: 1 },
  link: { justifyContent: 'center', marginLeft: space.lg + BOX_SIZE + space.md, marginRight: space.lg },
});
