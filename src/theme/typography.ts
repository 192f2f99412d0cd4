import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android does not select weights of a loaded font. */
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const MAXIMUM_FONT_SCALE = 1.3;

const FIXED_WIDTH_DIGITS: TextStyle['fontVariant'] = ['tabular-nums'];

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  rowLabel: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  label: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
  /** A number inside a row or a control. */
  figure: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 16,
    lineHeight: 22,
    fontVariant: FIXED_WIDTH_DIGITS,
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The style of an instrument's number. */
export function getValueStyle(fontSize: number): TextStyle {
  return {
    fontFamily: FONT_FAMILY.bold,
    fontSize,
    lineHeight: Math.round(fontSize * 1.125),
    letterSpacing: -0.03 * fontSize,
    fontVariant: FIXED_WIDTH_DIGITS,
  };
}
