import { rotatePoint, toImagePoint, type RotatedRectangle } from './geometry';
import { normalizeContrast, resampleImage, type GrayImage } from './grayImage';

/** A text line is mostly paper. */
const LINE_PAPER_QUANTILE = 0.9;

/** Returns `area` of `image`, upright and straightened, with normalised contrast, at the given size. */
export function cropImage(
  image: GrayImage,
  area: RotatedRectangle & { curvature?: number },
  width: number,
  height: number,
  paperQuantile = LINE_PAPER_QUANTILE,
): GrayImage {
  const step = rotatePoint({ x: 0, y: area.height / height }, area.angle);
  const crop = resampleImage(image, width, height, (columnIndex) => {
    const x = ((columnIndex + 0.5) / width - 0.5) * area.width;
    const top = toImagePoint(area, { x, y: (area.curvature ?? 0) * x * x - area.height / 2 });
    return { x: top.x, y: top.y, stepX: step.x, stepY: step.y };
  });
  return normalizeContrast(crop, paperQuantile);
}
