import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space, typography } from '@/styles/theme';

import { Copy } from './Copy';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  error?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
}

/** The label above a field and the message below it. */
export function FieldFrame({
  label,
  error,
  hint,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.frame}>
      <Copy aria-hidden variant="label" color="textSecondary">
        {label}
      </Copy>
      {children}
      {error || hint ? (
        <Copy role={error ? 'alert' : undefined} variant="caption" color={error ? 'danger' : 'textSecondary'}>
          {error || hint}
        </Copy>
      ) : null}
    </View>
  );
}

/** The filled box that inputs, selects and search share. The padding gives way to the thicker border. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 1,
    backgroundColor: colors.input,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  focused: {
    paddingHorizontal: space.lg - 1,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.brandText,
  },
  refused: { paddingHorizontal: space.lg - 1, paddingVertical: 0, borderWidth: 2, borderColor: colors.alert },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

const styles = StyleSheet.create({
  frame: { gap: space.xs },
});
