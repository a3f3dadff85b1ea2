export { BottomTabView as TabsView } from '@react-navigation/bottom-tabs';
export { NativeStackView as StackView } from '@react-navigation/native-stack';
