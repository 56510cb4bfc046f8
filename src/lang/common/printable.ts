// Everything but visible text: controls, line separators and the marks that reorder text.
const UNSAFE = /[^ -~\u00a0-\uffff]|[\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;
const SHORT_FORMS: Record<string, string | undefined> = { '\n': '\\n', '\r': '\\r', '\t': '\\t' };

/**
 * Spells out the characters with which a file name could forge a line, reverse text or command a
 * terminal. The escapes are JSON's, so JSON text keeps its meaning too.
 */
export const printable = (text: string) =>
  text.replace(
    UNSAFE,
    unit => SHORT_FORMS[unit] ?? `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
