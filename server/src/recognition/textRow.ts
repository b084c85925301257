/** One detected text box. Coordinates are pixels of the upright, deskewed receipt. */
export interface TextSegment {
  text: string;
  /** The recognition probability of each UTF-16 code unit of `text`, from 0 to 1. */
  characterConfidences: number[];
  left: number;
  right: number;
}

/** One printed line of a receipt, with its segments ordered left to right. */
export interface TextRow {
  segments: TextSegment[];
  /** The vertical centre of the row. */
  centerY: number;
  /** The height of the row's text. */
  height: number;
}
