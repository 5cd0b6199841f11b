import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, radius, space } from '@/styles/theme';

import { Copy } from '../Copy';

interface ProjectSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ProjectSwitch({ value, onChange }: ProjectSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {/* The words widen the switch's target for a thumb. A screen reader uses the switch itself. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.words}>
        <Copy variant="strong">{t('training.post.project')}</Copy>
        <Copy variant="small" color="textSecondary">
          {t('training.news.projectHint')}
        </Copy>
      </Pressable>
      <Switch
        accessibilityLabel={t('training.post.project')}
        color={colors.brand}
        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.lg,
    backgroundColor: colors.brandWash,
    borderRadius: radius.card,
  },
  words: { flex: 1, padding: space.lg },
});
