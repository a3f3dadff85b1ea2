import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { type Action, Button } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action | false;
  /** Further ways on, below the action. */
  children?: ReactNode;
}

/** Says what goes here, and offers the next step. */
export function EmptyState({ icon, title, message, action, children }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={40} tone="muted" />
      <Text variant="heading" center style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="label" tone="muted" center style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button primary {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.md,
  },
  text: { width: '100%', maxWidth: 320 },
  action: { marginTop: space.md, minWidth: 160, maxWidth: '100%' },
});
