export type Point = { x: number; y: number };

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

export function createLinePath(points: readonly Point[]): string {
  return points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join('');
}

/** Joins the first and last point with quadratic curves that never overshoot the others. */
export function createSmoothPath(points: readonly Point[]): string {
  return points
    .map((point, index) => {
      if (index === 0) return `M${formatPoint(point)}`;
      const end = getMidpoint(point, points[index + 1] ?? point);
      return `Q${formatPoint(point)} ${formatPoint(end)}`;
    })
    .join('');
}

/** `angle` is in radians, clockwise from the top, around the origin. */
export function getPolarPoint(radius: number, angle: number): Point {
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

const POLAR_POINT_COUNT = 192;

export function createPolarPath(getRadius: (angle: number) => number): string {
  const points = Array.from({ length: POLAR_POINT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / POLAR_POINT_COUNT;
    return getPolarPoint(getRadius(angle), angle);
  });
  return `${createSmoothPath(points)}Z`;
}
