import type { Reading, RecognizedCharacter } from './reading';
type Pair = [RecognizedCharacter | undefined, RecognizedCharacter | undefined];
const LAT = 'ABCEHIKMOPTXYaceiopxykmrnu3064',
  CYR = 'АВСЕНІКМОРТХУасеіорхукмгпиЗОБЧ';
function cost(a: RecognizedCharacter, b: RecognizedCharacter) {
  if (a.text.toLowerCase() === b.text.toLowerCase()) return 0;
  if (a.text === ' ' || b.text === ' ') return 3;
  return CYR[LAT.indexOf(a.text)]?.toLowerCase() === b.text.toLowerCase() ? 0.1 : 1;
}
export function align(p: Reading, t: Reading): Pair[] {
  const d = Array.from({ length: p.length + 1 }, (_, i) =>
    Array.from({ length: t.length + 1 }, (_, j) => (i + j) * 0.8),
  );
  for (let i = 1; i <= p.length; i++)
    for (let j = 1; j <= t.length; j++)
      d[i]![j] = Math.min(
        d[i - 1]![j - 1]! + cost(p[i - 1]!, t[j - 1]!),
        d[i - 1]![j]! + 0.8,
        d[i]![j - 1]! + 0.8,
      );
  const out: Pair[] = [];
  for (let i = p.length, j = t.length; i + j > 0;) {
    if (i && j && d[i]![j] === d[i - 1]![j - 1]! + cost(p[i - 1]!, t[j - 1]!)) out.push([p[--i], t[--j]]);
    else if (i && (!j || d[i]![j] === d[i - 1]![j]! + 0.8)) out.push([p[--i], undefined]);
    else out.push([undefined, t[--j]]);
  }
  return out.reverse();
}
export function mergeCyrillic(p: Reading, t: Reading): Reading {
  const keep = new Set<RecognizedCharacter>();
  for (const m of p
    .map((c) => c.text)
    .join('')
    .matchAll(/[-=*]?\d+([.,:/-] ?\d+)+|\d{3,}/g))
    p.slice(m.index, m.index + m[0].length).forEach((c) => keep.add(c));
  let inside = false;
  return align(p, t).flatMap(([a, b]) => {
    if (a) inside = keep.has(a) && keep.has(p[p.indexOf(a) + 1]!);
    if (a && keep.has(a)) return [a];
    if (a && b && /\d/.test(a.text) && !/\p{L}/u.test(b.text)) return [a];
    return b && !inside ? [b] : [];
  });
}
