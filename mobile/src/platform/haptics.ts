import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  tick: (): void => trigger('impactLight'),
  success: (): void => trigger('notificationSuccess'),
  warning: (): void => trigger('notificationWarning'),
};
