/** Documents and messages are in English whoever reads them, so both parties hold the same text. */
export const LOCALE = 'en-GB';
