import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/styles/theme';

import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export interface ReadyNote {
  label: string;
  text: string;
}

interface ReadyNotesProps {
  notes: ReadyNote[];
  onPick: (text: string) => void;
}

/** The sentences that an agent writes many times a day, each one tap away. */
export function ReadyNotes({ notes, onPick }: ReadyNotesProps): ReactElement {
  return (
    <View style={styles.notes}>
      {notes.map(({ label, text }) => (
        <Touchable key={label} onPress={() => onPick(text)} style={styles.target}>
          <View style={styles.note}>
            <Icon name="add" size={16} color="brandText" />
            <Copy variant="label" color="brandText" style={styles.label}>
              {label}
            </Copy>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: -space.sm },
  target: { maxWidth: '100%', justifyContent: 'center' },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: 6,
    paddingRight: space.md,
    backgroundColor: colors.brandWell,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
