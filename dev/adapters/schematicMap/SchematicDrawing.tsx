import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { MARKER_RADII } from '@/adapters/mapView/MapView';
import type { Position } from '@/domain/distance';
import { colors } from '@/theme';

import { getPointsPerDegree, type Projection, projectPosition } from './projection';
import { buildStreets, ISLANDS, MAIN_ROADS, PARKS, RIVERS, SEA } from './shapes';

interface SchematicDrawingProps {
  projection: Projection;
  userPosition: Position | null;
}

const MAP_COLORS = {
  water: '#1C3446',
  land: '#1E1E1E',
  park: '#213A2B',
  street: '#292929',
  road: '#323232',
};
const RIVER_WIDTH_DEGREES = 0.003;
const ROAD_WIDTH_DEGREES = 0.0004;
const MIN_STREET_ZOOM = 11.5;

export function SchematicDrawing({
  projection,
  userPosition,
}: SchematicDrawingProps): ReactElement {
  const scale = getPointsPerDegree(projection.zoom).y;
  const userPoint = userPosition && projectPosition(projection, userPosition);

  function buildPath(shapes: string[]): string {
    return `M${shapes.join('M')}`.replace(/([\d.]+),([\d.]+)/g, (_, lng: string, lat: string) => {
      const { x, y } = projectPosition(projection, { lat: Number(lat), lng: Number(lng) });
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    });
  }

  return (
    <Svg width="100%" height="100%">
      <Rect width="100%" height="100%" fill={MAP_COLORS.land} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {projection.zoom > MIN_STREET_ZOOM && (
          <Path
            d={buildPath(buildStreets(projection.center))}
            stroke={MAP_COLORS.street}
            strokeWidth={2}
          />
        )}
        <Path d={buildPath(PARKS)} fill={MAP_COLORS.park} />
        <Path
          d={buildPath(RIVERS)}
          stroke={MAP_COLORS.water}
          strokeWidth={RIVER_WIDTH_DEGREES * scale}
        />
        <Path
          d={buildPath(MAIN_ROADS)}
          stroke={MAP_COLORS.road}
          strokeWidth={ROAD_WIDTH_DEGREES * scale}
        />
      </G>
      <Path d={buildPath([SEA, ...ISLANDS])} fill={MAP_COLORS.water} fillRule="evenodd" />
      {userPoint && (
        <G fill={colors.info}>
          <Circle cx={userPoint.x} cy={userPoint.y} r={MARKER_RADII.userHalo} opacity={0.2} />
          <Circle
            cx={userPoint.x}
            cy={userPoint.y}
            r={MARKER_RADII.userDot}
            stroke={colors.paper}
            strokeWidth={3}
          />
        </G>
      )}
    </Svg>
  );
}
