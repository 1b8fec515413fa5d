import { type ReactNode, useId } from 'react';

import type { Point } from './createMapProjection';

const TERRAIN_COLORS = { ground: '#D5E4B7', parcel: '#B9D68E', vineRow: '#8DB862', road: '#FAF6E4' };

/** Outlines of vineyard parcels, relative to the tip of a pin. */
const PARCEL_OUTLINES = [
  '-60,-42 46,-48 58,16 -52,28',
  '-48,-46 54,-42 40,18 -42,16',
  '-62,-30 46,-44 60,20 -50,22',
  '-58,-38 56,-50 62,22 -52,26',
];

interface PreviewMapTerrainProps {
  width: number;
  height: number;
  parcelPoints: readonly Point[];
}

/** An illustration that replaces satellite imagery: two roads, and a parcel of vine rows under each pin. */
export function PreviewMapTerrain({ width, height, parcelPoints }: PreviewMapTerrainProps): ReactNode {
  const patternId = useId();
  const roadPath = `M-10 ${height * 0.64} L${width + 10} ${height * 0.34} M${width * 0.5} ${height * 0.49} l8 ${height}`;

  return (
    <svg
      aria-hidden
      width={width}
      height={height}
      style={{ position: 'absolute', background: TERRAIN_COLORS.ground }}
    >
      <pattern
        id={patternId}
        width={7}
        height={7}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(25)"
      >
        <rect width={7} height={7} fill={TERRAIN_COLORS.parcel} />
        <rect width={3} height={7} fill={TERRAIN_COLORS.vineRow} />
      </pattern>
      {parcelPoints.map(({ x, y }, index) => (
        <polygon
          key={index}
          points={PARCEL_OUTLINES[index % PARCEL_OUTLINES.length]}
          transform={`translate(${x} ${y})`}
          fill={`url(#${patternId})`}
          stroke={TERRAIN_COLORS.ground}
          strokeWidth={4}
        />
      ))}
      <path d={roadPath} fill="none" stroke={TERRAIN_COLORS.ground} strokeWidth={18} />
      <path d={roadPath} fill="none" stroke={TERRAIN_COLORS.road} strokeWidth={8} />
    </svg>
  );
}
