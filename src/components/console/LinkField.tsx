import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '../TextField';

export function LinkField(field: TextFieldProps): ReactElement {
  return (
    <TextField inputMode="url" autoCapitalize="none" autoCorrect={false} placeholder="https://" {...field} />
  );
}
