import { TextInput } from 'react-native';

/** The bottom sheet's input calls `currentlyFocusedInput`; react-native-web has only its old name. */
export function polyfillTextInputState(): void {
  const { State } = TextInput;
  Object.assign(State, { currentlyFocusedInput: () => State.currentlyFocusedField() });
}
