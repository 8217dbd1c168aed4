import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_LABEL_CHARACTERS = 40;

/** Anything but spaces, controls, joiners, fillers and the blank Braille cell. */
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

export const isBlank = text => !VISIBLE.test(text);

/** Characters as people see them, so an emoji or an accented letter is never cut in two. */
const charactersOf = text => [...splitGraphemes(text)];

export const labelLength = text => charactersOf(text).length;

/** The text after an edit. At the limit it is the new characters that give way, wherever they were typed. */
export function limitEdit(before, typed) {
  const old = charactersOf(before);
  const next = charactersOf(typed);
  const excess = next.length - MAX_LABEL_CHARACTERS;
  if (excess > 0) {
    const sameAtStart = next.findIndex((character, i) => character !== old[i]);
    let sameAtEnd = 0;
    while (sameAtEnd < old.length - sameAtStart && old.at(-1 - sameAtEnd) === next.at(-1 - sameAtEnd))
      sameAtEnd++;
    next.splice(next.length - sameAtEnd - excess, excess);
  }
  return next.join('');
}

export function cleanLabel(typed) {
  const label = limitEdit('', typed.trim()).trim();
  return isBlank(label) ? null : label;
}
