import { words } from '@/lang';

afterEach(() => jest.restoreAllMocks());

test('numbers and plurals follow the language', () => {
  const [en, fr] = [words.en.format, words.fr.format];
  expect([
    en.number(1234567),
    en.bytes(61_200_000_000),
    en.bytes(999_999),
    en.speed(92e6),
    en.duration(4012_000)
  ]).toEqual(['1,234,567', '61.2 GB', '1 MB', '92 MB/s', '1:06:52']);
  expect([fr.number(2140), fr.bytes(1500), fr.percent(0.999)]).toEqual([
    '2\u00a0140',
    '1,5 ko',
    '99\u00a0%'
  ]);
  expect([words.en.verdict.errors(0), words.fr.verdict.errors(0)]).toEqual([
    '0 errors',
    '0 erreur'
  ]);
});

test.each([
  ['en', 'en-GB'],
  ['fr', 'fr-FR']
])('dates read as Intl writes them (%s)', (language, locale) => {
  const intl = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeStyle: 'short' });
  for (let month = 0; month < 12; month++) {
    const time = new Date(2027, month, month * 2 + 1, month * 2, month * 5).getTime();
    expect(words[language].format.dateAndTime(time)).toBe(intl.format(time));
  }
});

test.each([
  [0, 'UTC'],
  [-60, 'UTC+1'],
  [-345, 'UTC+5:45'],
  [210, 'UTC-3:30']
])('an offset of %i minutes is %s', (offset, zone) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
  expect(words.en.format.zone(0)).toBe(zone);
});

test('a date does not load Intl, which would slow the command’s start', () => {
  const intl = jest.spyOn(Intl, 'DateTimeFormat');
  jest.isolateModules(() => jest.requireActual('@/lang').words.en.format.dateAndTime(0));
  expect(intl).not.toHaveBeenCalled();
});
