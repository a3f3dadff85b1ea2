// A browser shows every key to the page first, so its fields need nothing of their own.
export { TextInput as ScanProofInput } from 'react-native';
