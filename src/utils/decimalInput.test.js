import {
  formatDecimalInput,
  listDecimalReadings,
  parseDecimalInput,
} from './decimalInput';

test.each([
  ['12,5', '12.5'],
  ['12.5', '12.5'],
  ['0.250', '0.25'],
  ['1.234,5', '1234.5'],
  ['1.234.567', '1234567'],
  ['1,250', '1.25'],
  [' ₺1.234,50 ', '1234.5'],
  ['12,', '12'],
])('typed text %p is %p', (typedText, expected) => {
  expect(parseDecimalInput(typedText)).toBe(expected);
});

test('1.250 has two readings', () => {
  expect(listDecimalReadings('1.250')).toEqual(['1250', '1.25']);
});

test.each(['abc', '1,2,3', '1.23.4', '1e5', '-'])('%p has no reading', text => {
  expect(listDecimalReadings(text)).toEqual([]);
});

test.each(['1234.5', '1.255', '0.000425'])(
  'a prefilled %p is saved unchanged',
  value => {
    expect(parseDecimalInput(formatDecimalInput(value))).toBe(value);
  },
);
