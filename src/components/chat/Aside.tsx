import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/styles/theme';

import { Copy } from '../Copy';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface AsideProps {
  icon: IconName;
  text: string;
  action?: { label: string; onPress: () => void };
}

/** A quiet line about the conversation itself. */
export function Aside({ icon, text, action }: AsideProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} size={14} color="textSecondary" />
      <Copy variant="caption" color="textSecondary" style={styles.text}>
        {text}
        {action && ' · '}
        {action && (
          <Copy variant="tag" color="brandText">
            {action.label}
          </Copy>
        )}
      </Copy>
    </>
  );
  return action ? (
    <Touchable onPress={() => action.onPress()} style={styles.aside}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.aside}>{content}</View>
  );
}

const styles = StyleSheet.create({
  aside: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
  },
  text: { flexShrink: 1 },
});
