import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import type { Message } from './Message';

/** A message that takes the place of a screen's content. `children` go under the action. */
export function StateMessage({
  icon,
  title,
  body,
  tone = 'accent',
  action,
  children,
}: PropsWithChildren<Message>): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        <AppText tone="secondary" style={styles.centered}>
          {body}
        </AppText>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} variant="primary" />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  text: { gap: SPACING.sm, maxWidth: 340 },
  centered: { textAlign: 'center' },
  actions: { gap: SPACING.sm, width: '100%', maxWidth: 280 },
});
