import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePalette } from '../../hooks/usePalette';
import type { MapViewProps } from '../../platform/MapView';
import { RADIUS, SPACING } from '../../theme/metrics';

const SIDE_PANEL_WIDTH = 360;

interface MapWithPanelProps {
  /** `padding` covers the panel's rounded edge and the safe area beside the map. */
  renderMap: (padding: MapViewProps['padding']) => ReactNode;
  /** Stays in view under the scrolling `children`. */
  footer?: ReactNode;
}

/** A map with a panel of controls below it, or beside it in landscape. */
export function MapWithPanel({
  renderMap,
  footer,
  children,
}: PropsWithChildren<MapWithPanelProps>): ReactElement {
  const { borderColor, panelColor } = usePalette();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const [scrollSize, handleScrollLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > Math.ceil(scrollSize.height);
  const padding = isLandscape
    ? { top: 0, right: RADIUS.sheet, bottom: insets.bottom, left: insets.left }
    : { top: 0, right: 0, bottom: RADIUS.sheet, left: 0 };
  const sidePanelStyle = { width: SIDE_PANEL_WIDTH + insets.right };
  const rightPadding = { paddingRight: insets.right + SPACING.lg };

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={styles.fill}>{renderMap(padding)}</View>
      <View
        style={[
          isLandscape ? [styles.sidePanel, sidePanelStyle] : styles.bottomPanel,
          {
            backgroundColor: panelColor,
            borderColor,
            paddingBottom: Math.max(insets.bottom, SPACING.lg),
          },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          onLayout={handleScrollLayout}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={[styles.content, rightPadding]}
        >
          {children}
        </ScrollView>
        <View
          style={[
            styles.footer,
            rightPadding,
            { borderColor: isOverflowing ? borderColor : panelColor },
          ]}
        >
          {footer}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  bottomPanel: {
    maxHeight: '78%',
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
  },
  sidePanel: {
    // On a small phone the map keeps enough width for the banner.
    maxWidth: '58%',
    marginLeft: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderBottomLeftRadius: RADIUS.sheet,
    borderLeftWidth: 1,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
});
