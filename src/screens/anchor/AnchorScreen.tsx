import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActiveAlertBanner } from '../../components/alerts/ActiveAlertBanner';
import { ImageryStatusBar } from '../../components/map/ImageryStatusBar';
import { MapWithPanel } from '../../components/map/MapWithPanel';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';
import { AnchorActions } from './AnchorActions';
import { AnchorMap } from './AnchorMap';
import { AnchorNotices } from './AnchorNotices';
import { AnchorReadout } from './AnchorReadout';
import { RadiusControl } from './RadiusControl';

export function AnchorScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [bannerSize, handleBannerLayout] = useLayoutSize();
  const hasAnchor = useStoreValue('anchorWatch', ({ anchor }) => anchor !== null);
  const storedRadiusM = useStoreValue('anchorWatch', ({ radiusM }) => radiusM);
  // While the slider is held, the circle follows it but the watch keeps its radius.
  const [draftRadiusM, setDraftRadiusM] = useState<number | null>(null);
  const radiusM = draftRadiusM ?? storedRadiusM;
  const bannerTop = insets.top + SPACING.sm;

  return (
    <MapWithPanel
      renderMap={(padding) => (
        <>
          <ImageryStatusBar />
          <AnchorMap
            radiusM={radiusM}
            padding={{ ...padding, top: bannerTop + bannerSize.height }}
          />
          <View
            onLayout={handleBannerLayout}
            style={[
              styles.bannerSlot,
              { top: bannerTop, left: padding.left, right: padding.right },
            ]}
          >
            <ActiveAlertBanner />
          </View>
        </>
      )}
      footer={<AnchorActions />}
    >
      <AnchorReadout />
      <AnchorNotices />
      {hasAnchor && <RadiusControl radiusM={radiusM} onDraftChange={setDraftRadiusM} />}
    </MapWithPanel>
  );
}

const styles = StyleSheet.create({
  bannerSlot: { position: 'absolute', paddingHorizontal: SPACING.md },
});
