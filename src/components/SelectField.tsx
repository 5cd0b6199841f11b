import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/styles/theme';

import { Copy } from './Copy';
import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldFrameProps {
  value: string;
  onPress: () => void;
}

export function SelectField({ value, onPress, ...frame }: SelectFieldProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${value}`}
        onPress={onPress}
        style={[fieldStyles.box, Boolean(frame.error) && fieldStyles.refused]}
      >
        <Copy style={styles.value}>{value}</Copy>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: space.sm },
});
