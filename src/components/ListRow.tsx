import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, size, space, type Tone } from '@/styles/theme';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { IconWell } from './IconWell';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** A few capitals above the title. */
  overline?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** Stands in place of the chevron. */
  trailing?: ReactNode;
  /** Makes the row a radio button or a checkbox. */
  choice?: { role: 'radio' | 'checkbox'; checked: boolean };
  /** Draws a line above, for every row of a card but the first. */
  divided?: boolean;
  onPress?: () => void;
}

function ending({ choice, onPress }: ListRowProps): ReactNode {
  if (!choice) return onPress && <Icon name="chevron-forward" size={20} color="textSecondary" />;
  if (choice.checked)
    return <Icon name={choice.role === 'radio' ? 'checkmark-circle' : 'checkbox'} color="brandText" />;
  return <Icon name={choice.role === 'radio' ? 'ellipse-outline' : 'square-outline'} color="placeholder" />;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, overline, icon, tone, leading, trailing, choice, divided, onPress } = props;
  const style = [styles.row, divided && styles.divided];
  const content = (
    <>
      {leading ?? (icon && <IconWell icon={icon} tone={tone} size={40} />)}
      <View style={styles.texts}>
        {overline ? (
          <Copy variant="tag" color="brandText" style={styles.overline}>
            {overline}
          </Copy>
        ) : null}
        <Copy style={styles.title}>{title}</Copy>
        {subtitle ? (
          <Copy variant="small" color="textSecondary">
            {subtitle}
          </Copy>
        ) : null}
      </View>
      <View>{trailing ?? ending(props)}</View>
    </>
  );
  return onPress ? (
    <Touchable role={choice?.role} aria-checked={choice?.checked} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  texts: { flex: 1 },
  overline: { textTransform: 'uppercase' },
  title: { fontWeight: '500' },
});
