import { formatTimestamp } from './dates';
import { computeTotal } from './decimals';
import { formatMoney, formatQuantity, getInitials } from './format';

test('a quantity uses Turkish separators', () => {
  expect(formatQuantity('1234.5', 'kg')).toBe('1.234,5 kg');
});

test('money has two places, and its sign before the symbol', () => {
  expect(formatMoney('-1234567.5')).toBe('−₺1.234.567,50');
});

test('a line total is rounded half up', () => {
  expect(computeTotal([{ qty: '2.5', unitPrice: '10.01' }]).toFixed()).toBe(
    '25.03',
  );
});

test('initials are upper-cased with Turkish rules', () => {
  expect(getInitials('ilk ışık')).toBe('İI');
});

test('a timestamp is shown in Istanbul time', () => {
  expect(formatTimestamp('2026-02-17T22:30:00Z')).toBe('18.02.2026 01:30');
});
