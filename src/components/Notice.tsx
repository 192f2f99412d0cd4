import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { keepUnitsOnLine } from '../domain/units/formatValue';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { IconButton } from './IconButton';
import type { Message } from './Message';
import { Panel } from './Panel';
import { TextButton } from './TextButton';

export interface NoticeProps extends Message {
  /** Adds a close button. */
  onDismiss?: () => void;
}

/** A message within a screen. */
export function Notice({
  icon,
  title,
  body,
  tone = 'warning',
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  return (
    <Panel style={styles.notice}>
      <IconBadge icon={icon} tone={tone} size={40} />
      <View style={styles.text}>
        <AppText variant="heading" style={onDismiss && styles.titleBesideDismiss}>
          {keepUnitsOnLine(title)}
        </AppText>
        <AppText tone="secondary">{keepUnitsOnLine(body)}</AppText>
        {action && <TextButton {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          tone="secondary"
          iconSize={20}
          onPress={() => onDismiss()}
          style={styles.dismiss}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  dismiss: { position: 'absolute', top: 0, right: 0 },
  titleBesideDismiss: { marginRight: SPACING.xl },
  text: { flex: 1, gap: 2 },
  // The touch target's spare height overlaps the card's padding.
  action: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md + 2 },
});
