import MiniSearch, { type Query, type SearchResult } from 'minisearch';
import { groupBy } from '../group-by';

/** The number of names that are indexed between two yields to the event loop. */
const CHUNK_SIZE = 100;

/** A search allows more typos a word only when it finds nothing with fewer. Two swapped letters count as two. */
const EDIT_DISTANCES = [0, 1, 2];

const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'‘’ʼ`]/g;
const SEPARATOR_PATTERN = /[\s\p{P}\p{S}]+/u;
const COMPOUND_WORD_PATTERN = /\S+[-.&]\S+/g;

export interface TextIndex<Item> {
  /** Returns the items with a name that has every word of `query`, or a word that starts with it, best first. */
  findMatches: (query: string, options?: { allowsTypos: boolean }) => Item[];
}

/** Returns the texts by which an item is found, such as its name, abbreviation and aliases. */
export type NameSelector<Item> = (item: Item) => string[];

function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(ACCENT_OR_APOSTROPHE_PATTERN, '').toLowerCase();
  return plainText.split(SEPARATOR_PATTERN).filter((word) => word !== '');
}

/** Returns "stirfry" for "Stir-fry Tofu", so that either spelling finds it. */
function listJoinedCompounds(name: string): string[] {
  return (name.match(COMPOUND_WORD_PATTERN) ?? []).map((compoundWord) => splitWords(compoundWord).join(''));
}

/** A plural also finds its singular, but not the longer words that start with it: "peas" does not find "peach". */
function createWordQuery(word: string): Query {
  if (word.length < 4 || !word.endsWith('s')) return word;
  return { combineWith: 'OR', queries: [word, { queries: [word.slice(0, -1)], prefix: false, fuzzy: false }] };
}

/** "and" is optional, because names and users also write it as "&" or "n". */
function createQuery(text: string): Query {
  const words = splitWords(text).filter((word, index) => index === 0 || (word !== 'and' && word !== 'n'));
  return { combineWith: 'AND', queries: words.map(createWordQuery) };
}

function getMaxEditDistance(word: string): number {
  if (word.length < 3) return 0;
  return word.length < 5 ? 1 : 2;
}

/** The score favors rare words, but a typo most likely stands for a common one: "chiken" is "chicken", not "chik'n". */
function sortByCorrectionFrequency(results: SearchResult[]): SearchResult[] {
  const resultsByCorrection = groupBy(results, (result) => result.terms.join(' '));
  return [...resultsByCorrection.values()].sort((left, right) => right.length - left.length).flat();
}

function groupItemsByName<Item>(items: readonly Item[], getNames: NameSelector<Item>): Map<string, Item[]> {
  const itemsByName = new Map<string, Item[]>();
  for (const item of items) {
    for (const name of getNames(item)) {
      const namedItems = itemsByName.get(name);
      if (namedItems) namedItems.push(item);
      else itemsByName.set(name, [item]);
    }
  }
  return itemsByName;
}

/** Builds, in short tasks, an index that ignores case, accents, punctuation and word order, and tolerates typos. */
export async function buildTextIndex<Item>(
  items: readonly Item[],
  getNames: NameSelector<Item>,
): Promise<TextIndex<Item>> {
  const itemsByName = groupItemsByName(items, getNames);
  const namesByPlainName = new Map<string, string[]>();

  // Recording the plain name here spreads that work over the same short tasks as the indexing.
  function tokenizeName(name: string): string[] {
    const words = splitWords(name);
    const plainName = words.join('');
    namesByPlainName.set(plainName, [...(namesByPlainName.get(plainName) ?? []), name]);
    return [...words, ...listJoinedCompounds(name)];
  }

  const nameIndex = new MiniSearch<string>({
    idField: 'name',
    fields: ['name'],
    extractField: (name) => name,
    tokenize: tokenizeName,
    searchOptions: { tokenize: (word) => [word], prefix: true },
  });
  await nameIndex.addAllAsync([...itemsByName.keys()], { chunkSize: CHUNK_SIZE });

  function findNames(query: string, editDistances: number[]): string[] {
    for (const editDistance of editDistances) {
      const results = nameIndex.search(createQuery(query), {
        fuzzy: (word) => Math.min(editDistance, getMaxEditDistance(word)),
      });
      const rankedResults = editDistance > 0 ? sortByCorrectionFrequency(results) : results;
      if (rankedResults.length > 0) return rankedResults.map((result) => String(result.id));
    }
    return [];
  }

  return {
    findMatches(query, { allowsTypos } = { allowsTypos: true }) {
      const exactNames = namesByPlainName.get(splitWords(query).join('')) ?? [];
      const matchingNames = findNames(query, allowsTypos ? EDIT_DISTANCES : [0]);
      return [...new Set([...exactNames, ...matchingNames].flatMap((name) => itemsByName.get(name) ?? []))];
    },
  };
}
