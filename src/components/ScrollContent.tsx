import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAXIMUM_CONTENT_WIDTH, SPACING } from '../theme/metrics';

/** The content container style of a screen's list or scroll view: a centered, inset column. */
export function useContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH + insets.left + insets.right,
    paddingLeft: insets.left + SPACING.md,
    paddingRight: insets.right + SPACING.md,
    paddingBottom: insets.bottom + SPACING.lg,
  };
}

export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  const contentStyle = [useContentStyle(), { gap: SPACING.sm }];
  return <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>;
}
