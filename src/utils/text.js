export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatSignedNumber = (value) => (value < 0 ? `−${-value}` : `+${value}`);

export const capitalizeWord = (word) => word.charAt(0).toUpperCase() + word.slice(1);

export const getLongestWordLength = (text) => Math.max(...text.split(' ').map((word) => word.length));

/** "Miss Fortune" gives "MF", "Jinx" gives "Ji". */
export const getMonogram = (name) => {
  const initials = name.match(/(^| )[A-Z]/g) ?? [];
  const letters = initials.length > 1 ? initials.join('') : name;
  return letters.replace(/\W/g, '').slice(0, 2);
};

/**
 * Breaks `text` between words into lines of at most `maxLineLength` characters; a longer word stays whole.
 * React Native's layout has no min-content width, so explicit breaks are what lets a name in a wrapping row stay narrow.
 */
export const wrapWords = (text, maxLineLength) => {
  const lines = [];
  for (const word of text.split(' ')) {
    const fitsLastLine = lines.length > 0 && `${lines.at(-1)} ${word}`.length <= maxLineLength;
    lines.push(fitsLastLine ? `${lines.pop()} ${word}` : word);
  }
  return lines.join('\n');
};
