import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/styles/theme';

import { Copy } from './Copy';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';

interface StatePanelProps {
  icon: IconName;
  title: string;
  text: string;
  tone?: Tone;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen that is empty, offline, failed or done. */
export function StatePanel({ icon, title, text, tone, children }: StatePanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      <IconWell icon={icon} tone={tone} size={104} round />
      <View style={styles.texts}>
        <Copy role="heading" variant="title" centered>
          {title}
        </Copy>
        <Copy variant="small" color="textSecondary" centered>
          {text}
        </Copy>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.lg },
  texts: { width: '100%', maxWidth: 300, gap: space.sm },
  actions: { minWidth: 200, maxWidth: '100%', gap: space.sm, marginTop: space.sm },
});
