import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_LABEL_CHARACTERS = 40;

/** Counts characters as people see them, so an emoji or an accented letter is never cut in two. */
export function clipLabel(typed) {
  let text = '';
  let length = 0;
  for (const character of splitGraphemes(typed.trimStart())) {
    if (length === MAX_LABEL_CHARACTERS) break;
    text += character;
    length++;
  }
  return { text, length };
}

export const cleanLabel = typed => clipLabel(typed).text.trim() || null;
