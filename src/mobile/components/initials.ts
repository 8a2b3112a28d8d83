// Hermes has no Intl.Segmenter. This takes one visible character: a flag, or a code point with its marks,
// skin tone and whatever is joined to it.
const FIRST_CHARACTER = /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*)/u;
const OPENING_PUNCTUATION = /^\p{P}+/u;
const LETTER = /^\p{L}/u;

/** The first letters of the first and last words. A name that starts with an emoji gives just that. */
export function initialsOf(name: string): string {
  const [first = '?', ...others] = name
    .split(/\s+/)
    .flatMap((word) => FIRST_CHARACTER.exec(word.replace(OPENING_PUNCTUATION, ''))?.[0] ?? []);
  const last = LETTER.test(first) ? others.filter((initial) => LETTER.test(initial)).pop() : undefined;
  return (first + (last ?? '')).toUpperCase();
}
