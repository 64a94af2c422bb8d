import * as fc from 'fast-check';

import { decodeCode39 } from '@test/decodeCode39';

import { encodeCode39, QUIET_ZONE_MODULE_COUNT } from './code39';

test('an independent decoder reads every carrier code', () => {
  const quietZone = '0'.repeat(QUIET_ZONE_MODULE_COUNT);

  fc.assert(
    fc.property(fc.stringMatching(/^\/[0-9A-Z.+-]{7}$/), (code) => {
      const modules = [...`${quietZone}${encodeCode39(code)}${quietZone}`];
      expect(decodeCode39(modules.map((module) => module === '1'))).toBe(code);
    }),
  );
});

test('rejects a character outside standard Code 39', () => {
  expect(() => encodeCode39('/abc1234')).toThrow('cannot encode the character "a"');
});
