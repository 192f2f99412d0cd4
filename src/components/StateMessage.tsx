import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../hooks/useIsLandscape';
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
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.container, isLandscape && styles.compactContainer]}>
      <IconBadge icon={icon} tone={tone} size={isLandscape ? 48 : 72} />
      <View style={[styles.text, isLandscape && styles.wideText]}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        <AppText tone="secondary" style={styles.centered}>
          {body}
        </AppText>
      </View>
      <View style={isLandscape ? styles.actionRow : styles.actions}>
        {action && <Button {...action} variant="primary" style={styles.mainAction} />}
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
  compactContainer: { gap: SPACING.md, paddingVertical: SPACING.sm },
  wideText: { maxWidth: 520 },
  centered: { textAlign: 'center' },
  actions: { gap: SPACING.sm, width: '100%', maxWidth: 280 },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  mainAction: { minWidth: 160 },
});
