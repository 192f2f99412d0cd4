import { type ReactElement, useLayoutEffect, useRef } from 'react';

import { paintTile, TILE_SIZE_PX } from './paintTile';
import { type MapSize, unprojectPoint, type Viewport } from './viewport';

interface TileProps {
  column: number;
  row: number;
  metersPerPixel: number;
  viewport: Viewport;
}

function Tile({ column, row, metersPerPixel, viewport }: TileProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const tileSizeM = TILE_SIZE_PX * metersPerPixel;
  const westM = column * tileSizeM;
  const northM = (row + 1) * tileSizeM;
  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    context?.putImageData(paintTile([westM, northM], metersPerPixel), 0, 0);
  }, [westM, northM, metersPerPixel]);

  // One pixel of overlap hides the seams between tiles.
  const size = tileSizeM / viewport.metersPerPixel + 1;
  const left = (westM - viewport.center[0]) / viewport.metersPerPixel;
  const top = (viewport.center[1] - northM) / viewport.metersPerPixel;
  return (
    <canvas
      ref={canvasRef}
      width={TILE_SIZE_PX}
      height={TILE_SIZE_PX}
      style={{ position: 'absolute', left, top, width: size, height: size }}
    />
  );
}

function listTileIndices(cornersM: number[], tileSizeM: number): number[] {
  const firstIndex = Math.floor(Math.min(...cornersM) / tileSizeM);
  const lastIndex = Math.floor(Math.max(...cornersM) / tileSizeM);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** The tiles that cover the map, at the next finer power-of-two scale. Each is painted once. */
export function ImageryLayer(props: { viewport: Viewport; size: MapSize }): ReactElement {
  const { viewport, size } = props;
  const metersPerPixel = 2 ** Math.floor(Math.log2(viewport.metersPerPixel));
  const tileSizeM = TILE_SIZE_PX * metersPerPixel;
  const corners = [0, size.width].flatMap((x) =>
    [0, size.height].map((y) => unprojectPoint(viewport, { x, y })),
  );
  const cornersEastM = corners.map(([eastM]) => eastM);
  const cornersNorthM = corners.map(([, northM]) => northM);
  const { x: left, y: top } = viewport.focus;
  return (
    <div style={{ position: 'absolute', left, top, rotate: `${-viewport.headingDeg}deg` }}>
      {listTileIndices(cornersEastM, tileSizeM).flatMap((column) =>
        listTileIndices(cornersNorthM, tileSizeM).map((row) => (
          <Tile key={`${column},${row}`} {...{ column, row, metersPerPixel, viewport }} />
        )),
      )}
    </div>
  );
}
