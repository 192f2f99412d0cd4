import alea from 'alea';
import { createNoise2D } from 'simplex-noise';

import type { ChartPoint } from './chart';

/** The land is the union of these discs, with noise added to its outline. */
const LAND_DISCS = [
  { eastM: 0, northM: 0, radiusM: 1000 },
  { eastM: 500, northM: 1100, radiusM: 800 },
  { eastM: -100, northM: -1000, radiusM: 700 },
  { eastM: 1100, northM: -200, radiusM: 700 },
  { eastM: -2800, northM: -1400, radiusM: 800 },
  { eastM: -2100, northM: 2200, radiusM: 600 },
  { eastM: 1500, northM: 5700, radiusM: 2500 },
  { eastM: 4400, northM: -300, radiusM: 1300 },
  { eastM: 3700, northM: 1500, radiusM: 700 },
  { eastM: 1200, northM: -3700, radiusM: 1000 },
];

const COAST_WAVELENGTH_M = 1500;
const COAST_AMPLITUDE_M = 210;

const sampleNoise = createNoise2D(alea('telltale'));

/**
 * Sums noise octaves from `maximumWavelengthM` down to `minimumWavelengthM`. The first has an
 * amplitude of 1, and each further one `gain` times that of the one before.
 */
export function getFractalNoise(
  [eastM, northM]: ChartPoint,
  maximumWavelengthM: number,
  minimumWavelengthM: number,
  gain: number,
): number {
  let sum = 0;
  let amplitude = 1;
  for (
    let wavelengthM = maximumWavelengthM;
    wavelengthM >= minimumWavelengthM;
    wavelengthM /= 2.5
  ) {
    // The offset keeps the octaves from sharing a zero at the origin.
    sum += amplitude * sampleNoise(eastM / wavelengthM + wavelengthM, northM / wavelengthM);
    amplitude *= gain;
  }
  return sum;
}

/** The approximate distance to the shore: positive on water, negative on land. */
export function getOffshoreDistanceM(point: ChartPoint, resolutionM: number): number {
  let distanceM = Infinity;
  for (const { eastM, northM, radiusM } of LAND_DISCS) {
    const centerDistanceM = Math.sqrt((point[0] - eastM) ** 2 + (point[1] - northM) ** 2);
    distanceM = Math.min(distanceM, centerDistanceM - radiusM);
  }
  return (
    distanceM + COAST_AMPLITUDE_M * getFractalNoise(point, COAST_WAVELENGTH_M, resolutionM, 0.44)
  );
}
