import type { Axis, ChartPoint, LineSeries } from './types';

/** The style of the line from the previous vertex. */
export type EdgeStyle = 'solid' | 'dashed' | 'gap';

export interface LineVertex {
  x: number;
  y: number;
  edgeStyle: EdgeStyle;
}

export interface EdgeRun {
  startIndex: number;
  endIndex: number;
  edgeStyle: EdgeStyle;
}

function getEdgeStyle(point: ChartPoint, previousPoint: ChartPoint | undefined, maxGapX: number): EdgeStyle {
  if (previousPoint?.y == null || point.x - previousPoint.x > maxGapX) return 'gap';
  return point.isForecast ? 'dashed' : 'solid';
}

/** Returns the known points of `series` inside `xAxis`. */
export function listLineVertices({ points, maxGapX = Infinity }: LineSeries, xAxis: Axis): LineVertex[] {
  return points
    .filter(({ x }) => x >= xAxis.min && x <= xAxis.max)
    .flatMap((point, index, visiblePoints) =>
      point.y === null
        ? []
        : [{ x: point.x, y: point.y, edgeStyle: getEdgeStyle(point, visiblePoints[index - 1], maxGapX) }],
    );
}

/** Omits the inner vertices of each horizontal stretch, because the library mounts views per vertex. */
export function omitFlatVertices(vertices: readonly LineVertex[]): LineVertex[] {
  return vertices.filter(({ y, edgeStyle }, index) => {
    const nextVertex = vertices[index + 1];
    return vertices[index - 1]?.y !== y || nextVertex?.y !== y || nextVertex.edgeStyle !== edgeStyle;
  });
}

/** Merges consecutive edges of one style into ranges of vertex indices. */
export function groupEdgeRuns(vertices: readonly LineVertex[]): EdgeRun[] {
  const runs: EdgeRun[] = [];
  vertices.slice(1).forEach(({ edgeStyle }, startIndex) => {
    const lastRun = runs.at(-1);
    if (lastRun?.edgeStyle === edgeStyle) lastRun.endIndex += 1;
    else runs.push({ startIndex, endIndex: startIndex + 1, edgeStyle });
  });
  return runs;
}

/** A vertex between two gaps has no line, so it is visible only as a marker. */
export function isVertexIsolated(vertices: readonly LineVertex[], index: number): boolean {
  return vertices[index]?.edgeStyle === 'gap' && (vertices[index + 1]?.edgeStyle ?? 'gap') === 'gap';
}
