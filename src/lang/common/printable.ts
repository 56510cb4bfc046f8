// Everything but visible text: controls, line separators and the marks that reorder text.
const UNSAFE = /[^ -~\u00a0-\u061b\u061d-\u200d\u2010-\u2027\u202f-\u2065\u206a-\uffff]/g;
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
