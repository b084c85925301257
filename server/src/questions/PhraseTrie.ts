import { tokenizeQuestion } from './tokenizeQuestion';
import type { Phrases } from './vocabulary/Vocabulary';

interface TrieNode<Value> {
  values: Value[];
  childrenByWord: Map<string, TrieNode<Value>>;
  childrenByPrefix: Map<string, TrieNode<Value>>;
}

export interface PhraseMatch<Value> {
  wordCount: number;
  values: Value[];
}

const ALTERNATIVES_PATTERN = /\(([^()]*)\)/;

function createNode<Value>(): TrieNode<Value> {
  return { values: [], childrenByWord: new Map(), childrenByPrefix: new Map() };
}

function expandAlternatives(phrase: string): string[] {
  const match = ALTERNATIVES_PATTERN.exec(phrase);
  if (!match) return [phrase];
  return match[1]!.split('|').flatMap((option) => expandAlternatives(phrase.replace(match[0], option)));
}

/** People also type "jai" for "j'ai" and "fuer" for "für". */
function getSpellings(phrase: string): Set<string> {
  return new Set([phrase, phrase.replace(/['-]/g, ''), phrase.replace(/[äöü]/g, '$&e')]);
}

function findLongestMatch<Value>(node: TrieNode<Value>, words: readonly string[], index: number) {
  let longest: PhraseMatch<Value> | undefined =
    node.values.length > 0 ? { wordCount: 0, values: node.values } : undefined;
  const word = words[index];
  if (word === undefined) return longest;

  // An exact word comes first and then the longer prefixes, so they win a tie.
  const children = [node.childrenByWord.get(word)];
  if (node.childrenByPrefix.size > 0) {
    for (let length = word.length; length > 0; length--) {
      children.push(node.childrenByPrefix.get(word.slice(0, length)));
    }
  }
  for (const child of children) {
    const match = child && findLongestMatch(child, words, index + 1);
    if (match && match.wordCount >= (longest?.wordCount ?? 0)) {
      longest = { wordCount: match.wordCount + 1, values: match.values };
    }
  }
  return longest;
}

/** Maps phrases of one or more words to values. */
export class PhraseTrie<Value> {
  private readonly root = createNode<Value>();

  addPhrases(phrases: Phrases, value: Value): void {
    for (const phrase of phrases.split(',').flatMap(expandAlternatives)) {
      for (const spelling of getSpellings(phrase)) this.addPhrase(spelling, value);
    }
  }

  /** Returns the longest phrase that starts at `words[index]`. `words` must be folded. */
  findPhrase(words: readonly string[], index: number): PhraseMatch<Value> | undefined {
    return findLongestMatch(this.root, words, index);
  }

  private addPhrase(phrase: string, value: Value): void {
    let node = this.root;
    for (const { word, end } of tokenizeQuestion(phrase)) {
      const children = phrase[end] === '*' ? node.childrenByPrefix : node.childrenByWord;
      if (!children.has(word)) children.set(word, createNode());
      node = children.get(word)!;
    }
    if (node !== this.root) node.values.push(value);
  }
}
