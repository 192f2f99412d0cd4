import type { ChartPoint } from '../../simulator/chart';
import { getFractalNoise, getOffshoreDistanceM } from '../../simulator/terrain';

export const TILE_SIZE_PX = 256;

type Color = readonly [red: number, green: number, blue: number];

const DEEP_WATER: Color = [9, 55, 76];
const SHELF_WATER: Color = [22, 128, 136];
const SHALLOW_WATER: Color = [86, 190, 178];
const SAND: Color = [203, 189, 143];
const FOREST: Color = [36, 68, 40];
const GRASS: Color = [92, 112, 58];

/** Noise is costly, so it is sampled on a coarser grid and interpolated. */
const GRID_STEP_PX = 4;
const GRID_SIZE = TILE_SIZE_PX / GRID_STEP_PX + 1;

function mixColors(from: Color, to: Color, unclampedRatio: number): Color {
  const ratio = Math.min(1, Math.max(0, unclampedRatio));
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
    from[2] + (to[2] - from[2]) * ratio,
  ];
}

/** The widths of the shelf and beach grow with `metersPerPixel`, to look right at every zoom. */
function getSurfaceColor(offshoreM: number, texture: number, metersPerPixel: number): Color {
  const shelfWidthM = Math.min(240, 14 + 55 * metersPerPixel);
  const shelfRatio = Math.exp(-Math.max(0, offshoreM) / shelfWidthM);
  const shelfColor = mixColors(
    DEEP_WATER,
    SHELF_WATER,
    shelfRatio * (1 + 0.13 * texture) + 0.03 + 0.016 * texture,
  );
  const waterColor = mixColors(shelfColor, SHALLOW_WATER, 0.6 * shelfRatio ** 8);
  if (offshoreM > metersPerPixel) return waterColor;

  const vegetationColor = mixColors(FOREST, GRASS, 0.38 + 0.17 * texture);
  const beachWidthM = (1.5 + 4 * metersPerPixel) * Math.exp(0.45 * texture);
  const landColor = mixColors(SAND, vegetationColor, (-2 * offshoreM) / beachWidthM - 1);
  return mixColors(landColor, waterColor, offshoreM / metersPerPixel);
}

function sampleGrid(
  [westM, northM]: ChartPoint,
  stepM: number,
  getValue: (point: ChartPoint) => number,
): number[] {
  return Array.from({ length: GRID_SIZE ** 2 }, (_, index) =>
    getValue([westM + (index % GRID_SIZE) * stepM, northM - Math.floor(index / GRID_SIZE) * stepM]),
  );
}

/** Bilinear interpolation at the pixel (`x`, `y`). */
function interpolateGrid(grid: number[], x: number, y: number): number {
  const index = Math.floor(y / GRID_STEP_PX) * GRID_SIZE + Math.floor(x / GRID_STEP_PX);
  const xRatio = (x % GRID_STEP_PX) / GRID_STEP_PX;
  const yRatio = (y % GRID_STEP_PX) / GRID_STEP_PX;
  const top = (grid[index] ?? 0) * (1 - xRatio) + (grid[index + 1] ?? 0) * xRatio;
  const bottom =
    (grid[index + GRID_SIZE] ?? 0) * (1 - xRatio) + (grid[index + GRID_SIZE + 1] ?? 0) * xRatio;
  return top * (1 - yRatio) + bottom * yRatio;
}

/** Draws invented satellite imagery. `corner` is the tile's north-west corner. */
export function paintTile(corner: ChartPoint, metersPerPixel: number): ImageData {
  const stepM = GRID_STEP_PX * metersPerPixel;
  const offshoreGrid = sampleGrid(corner, stepM, (point) => getOffshoreDistanceM(point, stepM));
  const textureGrid = sampleGrid(corner, stepM, (point) =>
    getFractalNoise(point, 24 * stepM, stepM, 0.8),
  );
  const image = new ImageData(TILE_SIZE_PX, TILE_SIZE_PX);
  const bytes = image.data.fill(255);
  for (let y = 0; y < TILE_SIZE_PX; y += 1) {
    for (let x = 0; x < TILE_SIZE_PX; x += 1) {
      const offshoreM = interpolateGrid(offshoreGrid, x, y);
      const color = getSurfaceColor(offshoreM, interpolateGrid(textureGrid, x, y), metersPerPixel);
      const byteIndex = (y * TILE_SIZE_PX + x) * 4;
      bytes[byteIndex] = color[0];
      bytes[byteIndex + 1] = color[1];
      bytes[byteIndex + 2] = color[2];
    }
  }
  return image;
}
