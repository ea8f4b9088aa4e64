export const todayPhrases = [
  'today',
  'tonight',
  'now',
  'this morning',
  'this afternoon',
  'this evening',
];

/** A name comes before any shorter name that it contains. */
export const fixedHolidays = [
  { name: 'christmas eve', monthAndDay: '12-24' },
  { name: 'christmas', monthAndDay: '12-25' },
  { name: 'boxing day', monthAndDay: '12-26' },
  { name: 'new years eve', monthAndDay: '12-31' },
  { name: 'new year', monthAndDay: '01-01' },
  { name: 'valentine', monthAndDay: '02-14' },
  { name: 'juneteenth', monthAndDay: '06-19' },
  { name: 'halloween', monthAndDay: '10-31' },
];
