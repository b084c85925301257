export interface Point {
  x: number;
  y: number;
}

/** A rectangle around its centre (`x`, `y`). `angle` is the direction of its width, in radians, clockwise. */
export interface RotatedRectangle extends Point {
  width: number;
  height: number;
  angle: number;
}

/** A run of text. Its centre line is `y = curvature × x²` in the rectangle's own coordinates. */
export interface TextBox extends RotatedRectangle {
  curvature: number;
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Converts `point`, which is relative to the centre and axes of `rectangle`, to image coordinates. */
export function toImagePoint(rectangle: RotatedRectangle, point: Point): Point {
  const offset = rotatePoint(point, rectangle.angle);
  return { x: rectangle.x + offset.x, y: rectangle.y + offset.y };
}

/** Returns the point of the centre line of `box` at the distance `x` from its centre. */
export function getCenterLinePoint(box: TextBox, x: number): Point {
  return toImagePoint(box, { x, y: box.curvature * x * x });
}

export function containsPoint(rectangle: RotatedRectangle, point: Point): boolean {
  const { x, y } = rotatePoint({ x: point.x - rectangle.x, y: point.y - rectangle.y }, -rectangle.angle);
  return Math.abs(x) <= rectangle.width / 2 && Math.abs(y) <= rectangle.height / 2;
}

export function getCorners(rectangle: RotatedRectangle): Point[] {
  return [-0.5, 0.5].flatMap((factorX) =>
    [-0.5, 0.5].map((factorY) =>
      toImagePoint(rectangle, { x: factorX * rectangle.width, y: factorY * rectangle.height }),
    ),
  );
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Returns the extent of `points` along axes that are rotated by `angle`. */
export function measureBounds(points: Point[], angle: number): Bounds {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const point of points) {
    const { x, y } = rotatePoint(point, -angle);
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** The inverse of measureBounds. */
export function toRectangle({ left, right, top, bottom }: Bounds, angle: number): RotatedRectangle {
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...center, width: right - left, height: bottom - top, angle };
}

/** Returns `angle` plus the multiple of π that brings it within a quarter turn of zero. */
export function wrapHalfTurn(angle: number): number {
  return angle - Math.PI * Math.round(angle / Math.PI);
}

/** Returns the same area, read in the opposite direction. */
export function flipBox(box: TextBox): TextBox {
  return { ...box, angle: box.angle + Math.PI, curvature: -box.curvature };
}
