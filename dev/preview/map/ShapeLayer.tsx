import type { ReactElement } from 'react';

import type { MapViewProps } from '../../../src/platform/MapView';
import { projectCoordinate, type Viewport } from './viewport';

interface ShapeLayerProps extends Pick<MapViewProps, 'circles' | 'polylines'> {
  viewport: Viewport;
}

export function ShapeLayer({ circles, polylines, viewport }: ShapeLayerProps): ReactElement {
  return (
    <svg width="100%" height="100%" style={{ position: 'absolute' }} aria-hidden>
      {circles.map(({ id, center, radiusM, strokeColor, strokeWidth, fillColor }) => {
        const { x, y } = projectCoordinate(viewport, center);
        return (
          <circle
            key={id}
            data-testid={id}
            cx={x}
            cy={y}
            r={radiusM / viewport.metersPerPixel}
            stroke={strokeColor}
            strokeWidth={strokeWidth}
            fill={fillColor}
          />
        );
      })}
      {polylines.map(({ id, coordinates, color, width, isDashed }) => (
        <polyline
          key={id}
          data-testid={id}
          points={coordinates
            .map((coordinate) => projectCoordinate(viewport, coordinate))
            .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
            .join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={isDashed ? '4 7' : undefined}
        />
      ))}
    </svg>
  );
}
