import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, type Tone, tones } from '@/styles/theme';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  text: string;
  title?: string;
  /** A `bad` notice is announced as an alert. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A message that stays in the page, such as why a form was not sent. */
export function Notice({ text, title, tone = 'brand', icon, action }: NoticeProps): ReactElement {
  const bad = tone === 'bad';
  useAnnouncement(bad ? (title ?? text) : undefined);
  const ink = { color: tones[tone].ink };
  const backgroundColor = tone === 'brand' ? colors.brandWash : tones[tone].fill;
  return (
    <View role={bad ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
      <Icon
        name={icon ?? (bad ? 'alert-circle-outline' : 'information-circle-outline')}
        size={20}
        tone={tone}
      />
      <View style={styles.texts}>
        {title ? (
          <Copy variant="label" style={ink}>
            {title}
          </Copy>
        ) : null}
        <Copy variant="small">{text}</Copy>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Copy variant="label" style={ink}>
              {action.label}
            </Copy>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.lg, borderRadius: radius.card },
  texts: { flex: 1 },
  action: { justifyContent: 'center', marginBottom: -space.md },
});
