import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/styles/theme';

import { Copy } from '../Copy';
import type { IconName } from '../Icon';
import { IconWell } from '../IconWell';

interface IntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** Opens a step. It is low enough to leave a field and its button above the keyboard. */
export function Intro({ icon, tone, title, text }: IntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <IconWell icon={icon} tone={tone} size={72} round />
      <Copy role="heading" variant="title" centered>
        {title}
      </Copy>
      <Copy variant="small" color="textSecondary" centered>
        {text}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
});
