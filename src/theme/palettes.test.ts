import { rgb } from 'd3-color';

import { getTintColor, getToneColor, PALETTES } from './palettes';

const MINIMUM_CONTRAST = 4.5;
const MINIMUM_GRAPHIC_CONTRAST = 3;
const TEXT_TONES = ['primary', 'secondary', 'accent', 'success', 'warning', 'critical'] as const;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const { r, g, b } = rgb(color);
  const [red, green, blue] = [r / 255, g / 255, b / 255].map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(PALETTES))('the $scheme palette', (palette) => {
  describe.each(['screenColor', 'panelColor', 'controlColor'])('on %s', (backgroundRole) => {
    it.each(TEXT_TONES)('keeps %s text readable', (tone) => {
      const contrast = getContrast(getToneColor(palette, tone), palette[backgroundRole]);

      expect(contrast).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
    });
  });

  describe.each(TEXT_TONES.slice(1))('on the %s tint', (tintTone) => {
    it.each([tintTone, 'primary', 'secondary'] as const)('keeps %s text readable', (tone) => {
      const contrast = getContrast(getToneColor(palette, tone), getTintColor(palette, tintTone));

      expect(contrast).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
    });
  });

  it('keeps the warning dot visible on a panel', () => {
    const contrast = getContrast(palette.warningDotColor, palette.panelColor);

    expect(contrast).toBeGreaterThanOrEqual(MINIMUM_GRAPHIC_CONTRAST);
  });

  it.each([
    ['onAccentTextColor', 'accentColor'],
    ['onCriticalFillTextColor', 'criticalFillColor'],
  ])('keeps %s readable on %s', (textRole, fillRole) => {
    expect(getContrast(palette[textRole], palette[fillRole])).toBeGreaterThanOrEqual(
      MINIMUM_CONTRAST,
    );
  });
});
