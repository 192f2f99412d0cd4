import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../hooks/useIsLandscape';
import { usePalette } from '../hooks/usePalette';
import { SPACING, TOUCH_TARGET } from '../theme/metrics';
import { ActiveAlertBanner } from './alerts/ActiveAlertBanner';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A screen opened by a link has no history to return to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  title: string;
  hasBackButton?: boolean;
  headerActions?: ReactNode;
}

/** The header and the alert banner. `children` handle the side and bottom insets themselves. */
export function Screen({
  title,
  hasBackButton = false,
  headerActions,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const { screenColor } = usePalette();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const heading = (
    <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
      {title}
    </AppText>
  );
  // The rail already names a tab, so there the banner can take the title's width.
  const isTitleReplaceable = isLandscape && !hasBackButton;
  return (
    <View style={[styles.screen, { backgroundColor: screenColor, paddingTop: insets.top }]}>
      <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <View style={[styles.header, hasBackButton && styles.headerWithBackButton]}>
          {hasBackButton && (
            <IconButton
              icon="chevron-left"
              label="Back"
              tone="accent"
              iconSize={30}
              onPress={navigateBack}
            />
          )}
          {!isTitleReplaceable && heading}
          {isLandscape && (
            <ActiveAlertBanner
              fallback={isTitleReplaceable && heading}
              style={[styles.bannerInHeader, hasBackButton && styles.bannerBesideTitle]}
            />
          )}
          <View style={styles.actions}>{headerActions}</View>
        </View>
        {!isLandscape && <ActiveAlertBanner style={styles.bannerUnderHeader} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET.underWay,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  headerWithBackButton: { paddingLeft: SPACING.xs },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
  bannerInHeader: {
    flex: 1,
    minWidth: '45%',
    marginLeft: -SPACING.xs,
    marginRight: SPACING.xs,
    marginVertical: SPACING.xs,
  },
  bannerBesideTitle: { marginLeft: SPACING.lg },
  bannerUnderHeader: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
