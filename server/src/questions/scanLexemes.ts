import type { Lexicon, Meaning } from './createLexicon';
import { countBrandWords } from './knownNames';
import type { Lexeme } from './lexeme';
import { detectDateOrder, parseLiteral } from './parseLiteral';
import type { PhraseMatch } from './PhraseTrie';
import type { Token } from './tokenizeQuestion';

const MIN_COMPOUND_MODIFIER_LENGTH = 3;

/** Splits "Lebensmittelausgaben" into "Lebensmittel" and "ausgaben". */
function splitCompound(token: Token, { vocabulary, phrases }: Lexicon): Token[] {
  const head = vocabulary.compoundHeads?.find((candidate) => token.word.endsWith(candidate));
  if (!head || phrases.findPhrase([token.word], 0)) return [token];
  const modifier = token.word.slice(0, -head.length);
  if (modifier.length < MIN_COMPOUND_MODIFIER_LENGTH) return [token];
  const boundary = token.end - head.length;
  return [
    { word: modifier, start: token.start, end: boundary },
    { word: head, start: boundary, end: token.end },
  ];
}

function createLexeme(question: string, tokens: Token[], meanings: Meaning[] | undefined): Lexeme {
  const start = tokens[0]!.start;
  const end = tokens.at(-1)!.end;
  const text = question.slice(start, end);
  const isTerm = meanings === undefined;
  const lexeme: Lexeme = { start, end, text, roles: [], isTerm, isBrand: false, isProperNoun: false };
  for (const { role, ...values } of meanings ?? []) {
    if (role) lexeme.roles.push(role);
    Object.assign(lexeme, values);
  }
  return lexeme;
}

/** True for "Uber", which differs from the German filler "über" only by an accent. */
function isUnaccentedFiller(
  question: string,
  token: Token,
  phrase: PhraseMatch<Meaning> | undefined,
): boolean {
  const isFiller = phrase?.wordCount === 1 && phrase.values.every(({ role }) => role === 'filler');
  return isFiller && question.slice(token.start, token.end).toLowerCase() === token.word;
}

/** Groups the tokens of `question` into the longest phrases of one language. */
export function scanLexemes(question: string, questionTokens: Token[], lexicon: Lexicon): Lexeme[] {
  const tokens = questionTokens.flatMap((token) => splitCompound(token, lexicon));
  const words = tokens.map(({ word }) => word);
  const dateOrder = lexicon.vocabulary.hasAmbiguousDateOrder ? detectDateOrder(words) : 'DMY';

  const lexemes: Lexeme[] = [];
  for (let index = 0; index < tokens.length;) {
    const phrase = lexicon.phrases.findPhrase(words, index);
    const brandWordCount = countBrandWords(words, index);
    const isBrand =
      brandWordCount > (phrase?.wordCount ?? 0) ||
      (brandWordCount > 0 && isUnaccentedFiller(question, tokens[index]!, phrase));
    const wordCount = isBrand ? brandWordCount : (phrase?.wordCount ?? 1);
    const meanings = isBrand ? undefined : (phrase?.values ?? parseLiteral(words[index]!, dateOrder));
    lexemes.push({ ...createLexeme(question, tokens.slice(index, index + wordCount), meanings), isBrand });
    index += wordCount;
  }
  return lexemes;
}
