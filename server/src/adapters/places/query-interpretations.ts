const MAX_NAME_WORD_COUNT = 5;
const MAX_QUERY_WORD_COUNT = 20;
const MAX_QUALIFIER_WORD_COUNT = 4;

/** One way to read a query as a town's name and the text around it. */
export interface Interpretation {
  name: string;
  /** The name ends the query, so the user may still be typing it. */
  isPrefix: boolean;
  /** Regions or countries after the name. Each must match the town. */
  qualifiers: string[];
  street: string | null;
  /** Multiplies the town's weight. */
  boost: number;
}

function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

function joinWords(words: string[]): string {
  return words.join(' ').replace(/,$/, '');
}

/** Lists the interpretations of "Łódź", "Springfield IL", "Annopol 17, 03-236 Warszawa" or "Warszawa, Annopol 17". */
export function listInterpretations(query: string): Interpretation[] {
  const words: string[] = query.replace(/\s*[,;\n][\s,;]*/g, ', ').match(/[^\s,]+,?/g) ?? [];
  const interpretations: Interpretation[] = [];

  for (let start = Math.max(0, words.length - MAX_QUERY_WORD_COUNT); start < words.length; start += 1) {
    for (let end = start + 1; end <= Math.min(start + MAX_NAME_WORD_COUNT, words.length); end += 1) {
      const name = joinWords(words.slice(start, end));
      if (hasDigit(name) || name.includes(',')) break;
      interpretations.push(...interpretSpan(words, start, end));
    }
  }
  return interpretations;
}

function interpretSpan(words: string[], start: number, end: number): Interpretation[] {
  const [before, span, after] = [words.slice(0, start), words.slice(start, end), words.slice(end)];
  const name = joinWords(span);
  // A longer name is the better interpretation: "Frankfurt am Main" before "Main".
  const lengthBoost = 100 ** span.length;
  const interpretations: Interpretation[] = [];

  const numbers = after.filter(hasDigit);
  const qualifierWords = after.filter((word) => !hasDigit(word));
  if (qualifierWords.length <= MAX_QUALIFIER_WORD_COUNT) {
    // A number directly after the name is more often a house number after a street's name.
    const isBeforeNumber = numbers.length > 0 && numbers[0] === after[0];
    interpretations.push({
      name,
      isPrefix: after.length === 0,
      qualifiers: qualifierWords.length === 0 ? [] : joinWords(qualifierWords).split(', '),
      street:
        joinWords(isBeforeNumber && start === 0 ? [...span, ...numbers] : [...before, ...numbers]) || null,
      boost: lengthBoost * (isBeforeNumber ? 1 : 100) * 1000 ** qualifierWords.length,
    });
  }

  const isTownFirst = before.every(hasDigit) && span.at(-1)?.endsWith(',') && after.length > 0;
  if (isTownFirst) {
    interpretations.push({
      name,
      isPrefix: false,
      qualifiers: [],
      street: joinWords([...after, ...before]),
      boost: lengthBoost,
    });
  }
  return interpretations;
}
