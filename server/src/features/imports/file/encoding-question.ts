import { ENCODING_QUESTION_ID } from '@fleetbook/domain/imports/imports.schemas';
import iconv from 'iconv-lite';

import type { Question } from '../rows/row-reader';

const SAMPLE_WORD_COUNT = 3;
const NON_ASCII_WORD = /[a-z]{0,20}[\x80-\xff][a-z\x80-\xff]{0,20}/gi;

const NAME_BY_ENCODING = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1254': 'Turkish',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  macintosh: 'Mac',
};

/** Names in a table are too little text to tell single-byte encodings apart, so the user sees each spelling. */
export function createEncodingQuestion(bytes: Buffer): Question {
  const words = new Set<string>();
  for (const [word] of bytes.toString('latin1').matchAll(NON_ASCII_WORD)) {
    if (words.add(word).size === SAMPLE_WORD_COUNT) break;
  }
  const sample = Buffer.from([...words].join(', '), 'latin1');
  const options = Object.entries(NAME_BY_ENCODING)
    .map(([encoding, name]) => ({ value: encoding, label: `${iconv.decode(sample, encoding)} (${name})` }))
    // The replacement character marks a byte that the encoding does not define.
    .filter(({ label }) => !label.includes('\ufffd'));
  return { id: ENCODING_QUESTION_ID, title: 'Which spelling is right?', options };
}
