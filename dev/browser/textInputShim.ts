import { TextInput } from 'react-native';

// @gorhom/bottom-sheet calls this method, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
