const PLACEHOLDER_PATTERN = /^(?:[-\u2010-\u2015\u2212*.]+|n\/?a|null|none|nan)$/i;
/** `="0123"` and `'0123` keep a spreadsheet from converting text to a number. */
const TEXT_GUARD_PATTERN = /^="(.*)"$|^'(.*?)'?$/;

/** Trims `cell`, and returns "" for a missing cell or a placeholder such as a dash. */
export function cleanCell(cell: string | undefined): string {
  const text = (cell ?? '').trim();
  if (text[0] === '=' || text[0] === "'") return text.replace(TEXT_GUARD_PATTERN, '$1$2').trim();
  return text.length <= 4 && PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

export function collapseWhitespace(text: string): string {
  const isIrregular =
    text.includes('  ') || text.includes('\n') || text.includes('\t') || text.includes('\u00a0');
  return isIrregular ? text.replace(/\s+/g, ' ') : text;
}
