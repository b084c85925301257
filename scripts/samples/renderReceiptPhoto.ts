import sharp from 'sharp';

export interface PrintedLine {
  left?: string;
  center?: string;
  right?: string;
  isLarge?: boolean;
  /** Blurs the `left` text beyond reading. */
  isSmudged?: boolean;
}

export interface PhotoOptions {
  /** Clockwise, in degrees. */
  rotation?: number;
  tableColor?: string;
}

const PAPER_WIDTH = 620;
const PAPER_PADDING = 36;
const TABLE_MARGIN = 110;
const LINE_PITCH = 38;
const TEAR_WIDTH = 10;

export const SEPARATOR_LINE: PrintedLine = { center: '-'.repeat(36) };

function renderText(text: string | undefined, x: number, attributes: string): string {
  const escapedText = text?.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return escapedText ? `<text x="${x}" xml:space="preserve" ${attributes}>${escapedText}</text>` : '';
}

function renderLine({ left, center, right, isLarge, isSmudged }: PrintedLine, lineIndex: number): string {
  const font = isLarge ? 'font-size="36" font-weight="bold"' : 'font-size="25"';
  return `<g transform="translate(0 ${(lineIndex + 2) * LINE_PITCH})" ${font}>
    ${renderText(left, PAPER_PADDING, isSmudged ? 'filter="url(#smudge)"' : '')}
    ${renderText(center, PAPER_WIDTH / 2, 'text-anchor="middle"')}
    ${renderText(right, PAPER_WIDTH - PAPER_PADDING, 'text-anchor="end"')}
  </g>`;
}

/** Returns the outline of a paper strip with a torn top and bottom. */
function renderPaperOutline(height: number): string {
  const toothCount = PAPER_WIDTH / TEAR_WIDTH / 2;
  const renderTeeth = (step: number) => `l${step} -7 l${step} 7 `.repeat(toothCount);
  return `M0 0 ${renderTeeth(TEAR_WIDTH)} V${height} ${renderTeeth(-TEAR_WIDTH)} Z`;
}

/** Returns a JPEG of a thermal receipt on a wooden table, in the system's monospace font. */
export function renderReceiptPhoto(
  lines: PrintedLine[],
  { rotation = 0, tableColor = '#8a5f3c' }: PhotoOptions = {},
): Promise<Buffer> {
  const paperHeight = (lines.length + 3) * LINE_PITCH;
  const width = PAPER_WIDTH + 2 * TABLE_MARGIN;
  const height = paperHeight + 2 * TABLE_MARGIN;
  const outline = renderPaperOutline(paperHeight);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="grain">
      <feTurbulence type="fractalNoise" baseFrequency="0.09 0.003" numOctaves="3" />
      <feColorMatrix values="0 0 0 0 0.1  0 0 0 0 0.05  0 0 0 0 0  0.9 0 0 0 -0.2" />
    </filter>
    <filter id="shadow"><feGaussianBlur stdDeviation="9" /></filter>
    <filter id="smudge" y="-100%" height="300%"><feGaussianBlur stdDeviation="16 7" /></filter>
    <linearGradient id="paper" x2="0.5" y2="1">
      <stop stop-color="#fbfaf5" /><stop offset="0.45" stop-color="#f1efe8" />
      <stop offset="0.46" stop-color="#e7e4dc" /><stop offset="0.6" stop-color="#f3f1ea" />
      <stop offset="1" stop-color="#dcd9d0" />
    </linearGradient>
    <rect width="100%" height="100%" fill="${tableColor}" />
    <rect width="100%" height="100%" filter="url(#grain)" />
    <g transform="rotate(${rotation} ${width / 2} ${height / 2}) translate(${TABLE_MARGIN} ${TABLE_MARGIN})">
      <path d="${outline}" transform="translate(8 12)" opacity="0.5" filter="url(#shadow)" />
      <path d="${outline}" fill="url(#paper)" />
      <g font-family="Liberation Mono, Menlo, monospace" fill="#2b2b30">${lines.map(renderLine).join('')}</g>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).blur(0.5).jpeg({ quality: 72, mozjpeg: true }).toBuffer();
}
