import { TextInput } from 'react-native';

// The sheet's text field calls this on blur, and react-native-web has it only under its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
