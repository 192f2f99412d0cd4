import { scaleLinear } from 'd3-scale';

export interface Palette {
  scheme: 'dark' | 'light';
  screenColor: string;
  panelColor: string;
  controlColor: string;
  borderColor: string;
  primaryTextColor: string;
  secondaryTextColor: string;
  accentColor: string;
  onAccentTextColor: string;
  successColor: string;
  warningColor: string;
  /** Amber in both themes: on a dot, the light theme's brown `warningColor` looks like the alarm's red. */
  warningDotColor: string;
  criticalColor: string;
  criticalFillColor: string;
  onCriticalFillTextColor: string;
  /** Dims the screen behind a dialog. */
  scrimColor: string;
}

export const PALETTES: Record<Palette['scheme'], Palette> = {
  dark: {
    scheme: 'dark',
    screenColor: '#020617',
    panelColor: '#0F172A',
    controlColor: '#1E293B',
    borderColor: '#273449',
    primaryTextColor: '#F1F5F9',
    secondaryTextColor: '#94A3B8',
    accentColor: '#38BDF8',
    onAccentTextColor: '#020617',
    successColor: '#34D399',
    warningColor: '#FBBF24',
    warningDotColor: '#FBBF24',
    criticalColor: '#F87171',
    criticalFillColor: '#DC2626',
    onCriticalFillTextColor: '#FFFFFF',
    scrimColor: '#020617B8',
  },
  light: {
    scheme: 'light',
    screenColor: '#F1F5F9',
    panelColor: '#FFFFFF',
    controlColor: '#E2E8F0',
    borderColor: '#CBD5E1',
    primaryTextColor: '#0F172A',
    secondaryTextColor: '#475569',
    accentColor: '#0369A1',
    onAccentTextColor: '#FFFFFF',
    successColor: '#065F46',
    warningColor: '#92400E',
    warningDotColor: '#C28403',
    criticalColor: '#B91C1C',
    criticalFillColor: '#DC2626',
    onCriticalFillTextColor: '#FFFFFF',
    scrimColor: '#0F172A80',
  },
};

const COLOR_ROLE_BY_TONE = {
  primary: 'primaryTextColor',
  secondary: 'secondaryTextColor',
  accent: 'accentColor',
  success: 'successColor',
  warning: 'warningColor',
  critical: 'criticalColor',
  onAccent: 'onAccentTextColor',
  onCriticalFill: 'onCriticalFillTextColor',
} as const;

/** The meaning of a piece of text or an icon, which decides its color. */
export type Tone = keyof typeof COLOR_ROLE_BY_TONE;

const TINT_RATIO = 0.15;

export function getToneColor(palette: Palette, tone: Tone): string {
  return palette[COLOR_ROLE_BY_TONE[tone]];
}

/** The tone's color at 15 % over a panel. It is opaque, so it also works over map imagery. */
export function getTintColor(palette: Palette, tone: Tone): string {
  // The light theme's warning color is brown, and its tint would look like the critical one.
  const color = tone === 'warning' ? PALETTES.dark.warningColor : getToneColor(palette, tone);
  return scaleLinear([0, 1], [palette.panelColor, color])(TINT_RATIO);
}
