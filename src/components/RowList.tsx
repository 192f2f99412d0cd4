import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { SPACING } from '../theme/metrics';
import { Panel } from './Panel';

/** A card with a divider between its rows. */
export function RowList({ children }: PropsWithChildren): ReactElement {
  const { borderColor } = usePalette();
  return (
    <Panel style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: borderColor }]} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg },
  divider: { height: 1 },
});
