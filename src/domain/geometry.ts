export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function between(a: Point, b: Point, share = 0.5): Point {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

/** How far along a segment, from 0 to 1, its nearest point to `point` lies. */
export function shareAlong(a: Point, b: Point, point: Point): number {
  const along = (point.x - a.x) * (b.x - a.x) + (point.y - a.y) * (b.y - a.y);
  return Math.min(1, Math.max(0, along / (distance(a, b) ** 2 || 1)));
}

/** The box centred on these points that holds them, with no side under `least`. */
export function boxAround(points: readonly Point[], least: number): Box {
  function span(axis: keyof Point): [start: number, length: number] {
    const values = points.length > 0 ? points.map((point) => point[axis]) : [least / 2];
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const length = Math.max(least, high - low);
    return [(low + high - length) / 2, length];
  }
  const [[x, width], [y, height]] = [span('x'), span('y')];
  return { x, y, width, height };
}

/** `margin` widens the box on each side, as a share of its size. */
export function holds({ x, y, width, height }: Box, point: Point, margin = 0): boolean {
  return (
    Math.abs(point.x - x - width / 2) <= width * (0.5 + margin) &&
    Math.abs(point.y - y - height / 2) <= height * (0.5 + margin)
  );
}
