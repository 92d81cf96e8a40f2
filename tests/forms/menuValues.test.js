import * as fc from 'fast-check';

import { parseNutritionValue, validateNutritionValue } from '../../src/forms/menu/menuValues';

it('reads blank text as unknown', () => {
  expect(parseNutritionValue('  ')).toBeNull();
});

it.each(['-1', '1e3', 'Infinity', '1,2,3', '1.234,5', ',', '12 g', '10001'])(
  'rejects %j',
  (text) => {
    expect(validateNutritionValue(text)).toBe('invalid_number');
  },
);

it('reads a decimal comma like a decimal point', () => {
  fc.assert(
    fc.property(fc.nat(999999), fc.constantFrom(',', '.'), (hundredths, separator) => {
      const text = (hundredths / 100).toFixed(2).replace('.', separator);

      expect(parseNutritionValue(text)).toBe(hundredths / 100);
    }),
  );
});
