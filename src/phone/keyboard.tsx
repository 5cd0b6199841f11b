import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room under the focused field for its message and the suggestions or button that follow. */
const BELOW_FIELD = 120;

// Edge-to-edge Android does not shrink the window for the keyboard, so both platforms need these.
export function KeyboardScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={BELOW_FIELD} {...props} />;
}

// `automaticOffset` is not used: it can measure the view before Fabric has attached it, and gets y = 0.
export function KeyboardAvoidingContainer(
  props: ViewProps & { keyboardVerticalOffset?: number },
): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
