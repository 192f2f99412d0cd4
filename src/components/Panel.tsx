import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { RADIUS } from '../theme/metrics';
import { getTintColor, getToneColor, type Tone } from '../theme/palettes';

/** The flat, bordered surface of tiles and cards. A `tone` tints it and colors its border. */
export function usePanelStyle(tone?: Tone): ViewStyle {
  const palette = usePalette();
  return {
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    backgroundColor: tone ? getTintColor(palette, tone) : palette.panelColor,
    borderColor: tone ? getToneColor(palette, tone) : palette.borderColor,
  };
}

export function Panel({ tone, style, ...viewProps }: ViewProps & { tone?: Tone }): ReactElement {
  return <View {...viewProps} style={[usePanelStyle(tone), style]} />;
}
