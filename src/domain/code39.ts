/** Each character is five bars and four spaces, alternating; `W` is wide and `n` is narrow. */
const ELEMENTS_BY_CHARACTER: Record<string, string> = {
  '0': 'nnnWWnWnn',
  '1': 'WnnWnnnnW',
  '2': 'nnWWnnnnW',
  '3': 'WnWWnnnnn',
  '4': 'nnnWWnnnW',
  '5': 'WnnWWnnnn',
  '6': 'nnWWWnnnn',
  '7': 'nnnWnnWnW',
  '8': 'WnnWnnWnn',
  '9': 'nnWWnnWnn',
  A: 'WnnnnWnnW',
  B: 'nnWnnWnnW',
  C: 'WnWnnWnnn',
  D: 'nnnnWWnnW',
  E: 'WnnnWWnnn',
  F: 'nnWnWWnnn',
  G: 'nnnnnWWnW',
  H: 'WnnnnWWnn',
  I: 'nnWnnWWnn',
  J: 'nnnnWWWnn',
  K: 'WnnnnnnWW',
  L: 'nnWnnnnWW',
  M: 'WnWnnnnWn',
  N: 'nnnnWnnWW',
  O: 'WnnnWnnWn',
  P: 'nnWnWnnWn',
  Q: 'nnnnnnWWW',
  R: 'WnnnnnWWn',
  S: 'nnWnnnWWn',
  T: 'nnnnWnWWn',
  U: 'WWnnnnnnW',
  V: 'nWWnnnnnW',
  W: 'WWWnnnnnn',
  X: 'nWnnWnnnW',
  Y: 'WWnnWnnnn',
  Z: 'nWWnWnnnn',
  ' ': 'nWWnnnWnn',
  $: 'nWnWnWnnn',
  '%': 'nnnWnWnWn',
  '+': 'nWnnnWnWn',
  '-': 'nWnnnnWnW',
  '.': 'WWnnnnWnn',
  '/': 'nWnWnnnWn',
};

const START_STOP_ELEMENTS = 'nWnnWnWnn';

/** The standard permits 2 to 3. The highest ratio tolerates the most blur on a screen. */
const WIDE_MODULE_COUNT = 3;

const CHARACTER_GAP = '0';

export const QUIET_ZONE_MODULE_COUNT = 10;

function getElements(character: string): string {
  const elements = ELEMENTS_BY_CHARACTER[character];
  if (!elements) {
    throw new RangeError(`Code 39 cannot encode the character "${character}".`);
  }
  return elements;
}

function encodeElements(elements: string): string {
  return [...elements]
    .map((element, index) => {
      const module = index % 2 === 0 ? '1' : '0';
      return module.repeat(element === 'W' ? WIDE_MODULE_COUNT : 1);
    })
    .join('');
}

/**
 * Returns the modules of `text` in standard Code 39 (`1` black, `0` white), with the start and stop
 * characters. There is no check digit and no Full ASCII escape, as carrier scanners expect.
 */
export function encodeCode39(text: string): string {
  return [START_STOP_ELEMENTS, ...[...text].map(getElements), START_STOP_ELEMENTS]
    .map(encodeElements)
    .join(CHARACTER_GAP);
}
