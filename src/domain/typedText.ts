/** Code points of the digit zero in Devanagari, Thai and Khmer. NFKC leaves these scripts as is. */
const ZERO_CODE_POINTS = [0x0966, 0x0e50, 0x17e0];

function convertDigitToAscii(character: string): string {
  const digit = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero).find(
    (offset) => offset >= 0 && offset <= 9,
  );
  return digit === undefined ? character : String(digit);
}

/** Converts a code from any supported keyboard to uppercase ASCII without whitespace. */
export function normalizeTypedCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .replace(/\u3002/g, '.')
    .replace(/[^ -~]/g, convertDigitToAscii)
    .replace(/[a-z]/g, (letter) => letter.toUpperCase());
}
