import {
  typedCoordinates,
  typedDuration,
  typedPrice,
  typedTimeOfDay,
} from './typedInput';

test.each([
  ['60', 6000],
  ['60.5', 6050],
  ['$1,200.00', 120000],
  [' $ 1 200 ', 120000],
  ['1,200', 120000],
  ['60,50', 6050],
  ['19.99', 1999],
  ['.5', 50],
  ['0', 0],
])('reads the price %j as %i cents', (text, expected) => {
  expect(typedPrice.parse(text)).toBe(expected);
});

test.each(['', '$', 'free', '-5', '1.200', '12,34,5', '1e3'])(
  'refuses the price %j',
  text => {
    expect(typedPrice.safeParse(text).error.issues[0].message).toBe(
      'Enter a price such as 60 or 62.50',
    );
  },
);

test.each([
  ['45', 45],
  ['90 min', 90],
  ['1h 30', 90],
  ['1 HR 15 min', 75],
  ['1.5 hours', 90],
  ['2:15', 135],
])('reads the duration %j as %i minutes', (text, expected) => {
  expect(typedDuration.parse(text)).toBe(expected);
});

test.each(['', '1.5', 'an hour'])('refuses the duration %j', text => {
  expect(typedDuration.safeParse(text).success).toBe(false);
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['9.30', '09:30'],
  ['1730', '17:30'],
  ['07:00', '07:00'],
  ['5pm', '17:00'],
  ['2:30 P.M.', '14:30'],
  ['12 AM', '00:00'],
  ['Noon', '12:00'],
])('reads the time %j as %s', (text, expected) => {
  expect(typedTimeOfDay.parse(text)).toBe(expected);
});

test.each(['', '5', '2:30', '25:00', '9:75', '14pm'])(
  'refuses the invalid or ambiguous time %j',
  text => {
    expect(typedTimeOfDay.safeParse(text).success).toBe(false);
  },
);

test.each(['40.67, -73.97', '(40.67 −73.97)', '40.67° N, 73.97° W'])(
  'reads the coordinates %j',
  text => {
    expect(typedCoordinates.parse(text)).toEqual({
      latitude: 40.67,
      longitude: -73.97,
    });
  },
);

test.each(['40,67', '140.67, -73.97'])('refuses the coordinates %j', text => {
  expect(typedCoordinates.safeParse(text).success).toBe(false);
});
