const WORD_PATTERN = /[A-Z]?[a-z0-9]+|[A-Z]+(?![a-z])/g;

const removeAccents = (text) => text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');

/** Returns lowercase words. A capital letter also starts a word, because OCR drops spaces ("CovenAkali"). */
export const splitWords = (text) => (removeAccents(text).match(WORD_PATTERN) ?? []).map((word) => word.toLowerCase());

/** Drops case, accents, punctuation and spaces, and folds the characters that OCR confuses (0/o, 1/i/l). */
export const toNameKey = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace(/0/g, 'o')
    .replace(/[1i]/g, 'l');
