import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { keepUnitsOnLine } from '../domain/units/formatValue';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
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
  // A short screen gives the body the badge's width, which saves a line or two.
  const isCompact = useIsShortScreen();
  return (
    <Panel style={styles.notice}>
      {!isCompact && <IconBadge icon={icon} tone={tone} size={40} />}
      <View style={styles.text}>
        <View style={[styles.titleRow, onDismiss && styles.titleRowBesideDismiss]}>
          {isCompact && <IconBadge icon={icon} tone={tone} size={26} />}
          <AppText variant="heading" style={styles.title}>
            {keepUnitsOnLine(title)}
          </AppText>
        </View>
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
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  titleRowBesideDismiss: { marginRight: SPACING.xl },
  text: { flex: 1, gap: 2 },
  // The touch target's spare height overlaps the card's padding.
  action: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md + 2 },
});
