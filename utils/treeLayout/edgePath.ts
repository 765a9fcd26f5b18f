import type { Point } from './types';

const CORNER_RADIUS = 12;

function measureDistance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** Formats the point at `distance` from `start` towards `end`. */
function formatPointTowards(start: Point, end: Point, distance: number): string {
  const ratio = distance / measureDistance(start, end);
  return `${start.x + (end.x - start.x) * ratio} ${start.y + (end.y - start.y) * ratio}`;
}

/** Returns the SVG path data of a line through `points`, with rounded corners. */
export function buildEdgePath(points: Point[]): string {
  const vertices = points.filter(
    (point, index) => index === 0 || measureDistance(points[index - 1], point) > 0,
  );
  const commands = vertices.map((vertex, index) => {
    const position = `${vertex.x} ${vertex.y}`;
    if (index === 0) {
      return `M${position}`;
    }
    if (index === vertices.length - 1) {
      return `L${position}`;
    }
    const [previous, next] = [vertices[index - 1], vertices[index + 1]];
    const shorterSide = Math.min(measureDistance(previous, vertex), measureDistance(vertex, next));
    const radius = Math.min(CORNER_RADIUS, shorterSide / 2);
    const cornerStart = formatPointTowards(vertex, previous, radius);
    return `L${cornerStart}Q${position} ${formatPointTowards(vertex, next, radius)}`;
  });
  return commands.join('');
}
