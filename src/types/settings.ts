export type LineEnding = 'LF' | 'CRLF';
export type Language = 'en' | 'fr';

export interface Settings {
  includeHiddenDefault: boolean;
  lineEnding: LineEnding;
  ignoreSystem: boolean;
  accelerated: boolean;
  theme: 'system' | 'light' | 'dark';
  /** Null follows the device until the user chooses. */
  language: Language | null;
}
