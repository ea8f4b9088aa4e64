import { expect, test } from 'vitest';
import {
  formatCountdown,
  formatDuration,
  formatPhoneNumber,
  formatPrice,
  getInitials,
} from './text';

test.each([
  [0, '$0'],
  [6000, '$60'],
  [6005, '$60.05'],
  [120050, '$1,200.50'],
])('formats %i cents as %s', (priceCents, expected) => {
  expect(formatPrice(priceCents)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [60, '1 hr'],
  [135, '2 hr 15 min'],
])('formats %i minutes as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test('pads the seconds of a countdown', () => {
  expect(formatCountdown(245)).toBe('4:05');
});

test.each([
  ['Maya', 'M'],
  ['maría josé de la cruz', 'MC'],
  ['𠮷田 花子', '𠮷花'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['+12125550147', '+1 (212) 555-0147'],
  ['+442079460958', '+442079460958'],
])('formats %s as %s', (phoneNumber, expected) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expected);
});
