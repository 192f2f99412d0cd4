/** A slow pressure wave: 1013.2 hPa and falling at second 0. */
export function getPressureHPa(seconds: number): number {
  const hours = seconds / 3600;
  return 1013.2 - 6 * Math.sin(hours / 9) - 0.25 * Math.sin(hours * 1.3);
}
