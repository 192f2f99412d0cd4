import { PALETTES } from './palettes';

/** Satellite imagery is dark in both themes, so what is drawn on it uses the dark palette. */
export const MAP_COLORS = {
  outline: PALETTES.dark.screenColor,
  marker: '#FFFFFF',
  inactive: PALETTES.dark.secondaryTextColor,
  track: PALETTES.dark.accentColor,
  swingTrack: '#BAE6FD',
  holding: PALETTES.dark.successColor,
  unarmed: '#FFFFFF',
  uncertain: PALETTES.dark.warningColor,
  outside: PALETTES.dark.criticalColor,
} as const;
