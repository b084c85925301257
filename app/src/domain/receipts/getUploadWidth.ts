const MAX_UPLOAD_PIXELS = 5_000_000;

/** Limits the area rather than the longer side, so that a long receipt keeps a readable width. */
export function getUploadWidth({ width, height }: { width: number; height: number }): number {
  return Math.floor(width * Math.min(1, Math.sqrt(MAX_UPLOAD_PIXELS / (width * height))));
}
