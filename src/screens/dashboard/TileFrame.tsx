import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { usePanelStyle } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { keepUnitsOnLine } from '../../domain/units/formatValue';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';

export interface TileFrameProps {
  icon: IconName;
  label: string;
  /** The whole tile as one sentence, for screen readers. */
  spokenText: string;
  /** At the right end of the header. */
  note?: string;
  /** `tone` by default. */
  noteTone?: Tone;
  /** Set only for trouble. */
  tone?: Tone;
  onPress?: () => void;
  /** What `onPress` does, for screen readers. */
  pressHint?: string;
  style?: StyleProp<ViewStyle>;
}

type TileHeaderProps = Pick<TileFrameProps, 'icon' | 'label' | 'note' | 'noteTone' | 'tone'>;

/** Memoized, because a tile's value changes far more often than its header. */
const TileHeader = memo(function TileHeader({
  icon,
  label,
  note,
  tone = 'secondary',
  noteTone = tone,
}: TileHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
      {note !== undefined && (
        <AppText variant="caption" tone={noteTone} style={styles.note}>
          {keepUnitsOnLine(note)}
        </AppText>
      )}
    </View>
  );
});

/** The panel and header of a Dashboard tile. */
export function TileFrame({
  icon,
  label,
  spokenText,
  note,
  noteTone,
  tone,
  onPress,
  pressHint,
  style,
  children,
}: PropsWithChildren<TileFrameProps>): ReactElement {
  const isLandscape = useIsLandscape();
  const frameStyle = [usePanelStyle(tone), styles.tile, isLandscape && styles.compactTile, style];
  const content = (
    <>
      <TileHeader icon={icon} label={label} note={note} noteTone={noteTone} tone={tone} />
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={spokenText}
      accessibilityHint={pressHint}
      onPress={onPress}
      style={frameStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={spokenText} style={frameStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between', paddingHorizontal: SPACING.md, paddingVertical: 10 },
  compactTile: { paddingVertical: SPACING.xs + 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm - 2 },
  label: { flexShrink: 1 },
  note: { flex: 1, textAlign: 'right' },
});
