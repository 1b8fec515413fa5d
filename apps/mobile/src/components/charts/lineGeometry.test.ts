import { groupEdgeRuns, isVertexIsolated, listLineVertices, omitFlatVertices } from './lineGeometry';
import type { ChartPoint } from './types';

const buildVertices = (points: ChartPoint[], maxGapX?: number) =>
  listLineVertices(
    { label: 'Score', color: 'green', formatValue: String, points, maxGapX },
    { min: 0, max: 10, ticks: [] },
  );
const buildPoints = (values: (number | null)[]) => values.map((y, x) => ({ x, y }));

it('leaves a gap at a missing value', () => {
  expect(groupEdgeRuns(buildVertices(buildPoints([1, 2, 3, null, 4, 5])))).toEqual([
    { startIndex: 0, endIndex: 2, edgeStyle: 'solid' },
    { startIndex: 2, endIndex: 3, edgeStyle: 'gap' },
    { startIndex: 3, endIndex: 4, edgeStyle: 'solid' },
  ]);
});

it('leaves a gap between points further apart than maxGapX', () => {
  const vertices = buildVertices(
    [0, 1, 5].map((x) => ({ x, y: 1 })),
    1,
  );
  expect(groupEdgeRuns(vertices).map((run) => run.edgeStyle)).toEqual(['solid', 'gap']);
});

it('marks a value between two gaps as isolated', () => {
  const vertices = buildVertices(buildPoints([1, 2, null, 3, null]));
  expect(vertices.map((_, index) => isVertexIsolated(vertices, index))).toEqual([false, false, true]);
});

it('keeps the vertex at which a flat line becomes dashed', () => {
  const points = buildPoints([5, 5, 5, 5, 5]).map((point) => ({ ...point, isForecast: point.x > 2 }));
  expect(omitFlatVertices(buildVertices(points))).toEqual([
    { x: 0, y: 5, edgeStyle: 'gap' },
    { x: 2, y: 5, edgeStyle: 'solid' },
    { x: 4, y: 5, edgeStyle: 'dashed' },
  ]);
});
