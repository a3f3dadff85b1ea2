import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, useIsDark, usePalette } from '@/theme';

import type { Action } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { useSpokenAlert } from '../Problem/useSpokenAlert';
import { isTextLarge, Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface Props {
  title: string;
  message: string;
  action?: Action;
  onDismiss?: () => unknown;
}

/** News that must not be missed. It takes the top of the window until it is dismissed. */
export function Banner({ title, message, action, onDismiss }: Props): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const safe = { paddingTop: top, paddingLeft: left, paddingRight: right };
  useSpokenAlert(`${title}. ${message}`);
  return (
    <View style={[styles.banner, safe, { backgroundColor: usePalette().ink }]}>
      <StatusBar barStyle={useIsDark() ? 'dark-content' : 'light-content'} />
      <View role="alert" style={[styles.texts, isTextLarge() && styles.wholeLine]}>
        <Text variant="label" tone="onInk" strong>
          <Icon name="alert-outline" size={15} tone="onInk" /> {title}
        </Text>
        <Text variant="caption" tone="onInkMuted" numberOfLines={3}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.control}>
          <Text variant="label" tone="onInk" strong>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={styles.control}>
          <Icon name="close" size={20} tone="onInk" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  texts: { flex: 1, gap: 2, paddingVertical: 12, paddingStart: space.md, paddingEnd: space.sm },
  wholeLine: { minWidth: '100%', paddingBottom: 0 },
  control: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
