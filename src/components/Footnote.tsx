import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

/** A remark under a card. */
export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText tone="secondary" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
