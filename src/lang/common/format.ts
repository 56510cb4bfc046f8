import type { Language } from '@/types';

const NO_BREAK = '\u00a0';

// All is formatted by hand: loading Intl takes longer than the command needs for a small job.
const CONVENTIONS = {
  en: {
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sept Oct Nov Dec'.split(' '),
    group: ',',
    point: '.',
    percent: '%',
    units: ['B', 'kB', 'MB', 'GB', 'TB']
  },
  fr: {
    months: 'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.'.split(' '),
    group: NO_BREAK,
    point: ',',
    percent: `${NO_BREAK}%`,
    units: ['o', 'ko', 'Mo', 'Go', 'To']
  }
};

const twoDigits = (value: number) => String(value).padStart(2, '0');

const time = (at: number) =>
  `${twoDigits(new Date(at).getHours())}:${twoDigits(new Date(at).getMinutes())}`;

/** "UTC", "UTC+1" or "UTC-3:30". */
function zone(at: number): string {
  const east = -new Date(at).getTimezoneOffset();
  if (east === 0) return 'UTC';
  const [hours, minutes] = [Math.floor(Math.abs(east) / 60), Math.abs(east) % 60];
  return `UTC${east > 0 ? '+' : '-'}${hours}${minutes > 0 ? `:${twoDigits(minutes)}` : ''}`;
}

function formatsFor(language: Language) {
  const { months, group, point, percent, units } = CONVENTIONS[language];
  function number(value: number): string {
    const whole = Math.round(value);
    if (whole < 1000 || !Number.isFinite(whole)) return String(whole);
    return number(Math.floor(whole / 1000)) + group + String(whole % 1000).padStart(3, '0');
  }

  const unitOf = (bytes: number) => {
    const unit = units.findIndex((_, power) => bytes < 999.95 * 1000 ** power);
    return unit < 0 ? units.length - 1 : unit;
  };
  const amount = (bytes: number, unit: number) =>
    String(Math.round((bytes / 1000 ** unit) * 10) / 10).replace('.', point);
  const bytes = (value: number) => `${amount(value, unitOf(value))} ${units[unitOf(value)]}`;

  const dayAndMonth = (at: number) =>
    `${new Date(at).getDate()} ${months[new Date(at).getMonth()]}`;
  const date = (at: number) => `${dayAndMonth(at)} ${new Date(at).getFullYear()}`;
  const dateAndTime = (at: number) => `${date(at)}, ${time(at)}`;

  /** Hermes has no Intl.PluralRules. French treats zero as singular. */
  const plural = (count: number, one: string, many: string) =>
    count === 1 || (language === 'fr' && count === 0) ? one : many;

  return {
    number,
    plural,
    /** "A, B and C". */
    list: (items: string[]) =>
      [items.slice(0, -1).join(', '), ...items.slice(-1)]
        .filter(Boolean)
        .join(language === 'fr' ? ' et ' : ' and '),
    /** A number with its noun: "1 file", "2,140 files". */
    count: (count: number, one: string, many: string) =>
      `${number(count)} ${plural(count, one, many)}`,
    bytes,
    /** The amount alone, in the unit that `bytes(total)` uses: the "37.9" of "37.9 of 61.2 GB". */
    bytesIn: (value: number, total: number) => amount(value, unitOf(total)),
    speed(bytesPerSecond: number) {
      const figure =
        bytesPerSecond < 10e6 ? amount(bytesPerSecond, 2) : number(bytesPerSecond / 1e6);
      return `${figure} ${units[2]}/s`;
    },
    percent: (fraction: number) => `${Math.floor(fraction * 100)}${percent}`,
    /** "6:52" or "1:06:52". */
    duration(ms: number) {
      const seconds = Math.floor(ms / 1000);
      const minutes = Math.floor(seconds / 60);
      const lead =
        minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
      return `${lead}:${twoDigits(seconds % 60)}`;
    },
    time,
    zone,
    dayAndMonth,
    date,
    dateAndTime,
    /** With its zone, for a reader who may be elsewhere. */
    moment: (at: number) => `${dateAndTime(at)} ${zone(at)}`
  };
}

export const formats = { en: formatsFor('en'), fr: formatsFor('fr') };
