const ONLY_LOW_UNITS = /^[^\ud800-\uffff]*$/;
const HIGH_UNITS = /[\ud800-\uffff]/g;

/** Whether `sortKey` would leave every part of this text as it is. */
export const isOwnSortKey = (text: string) => ONLY_LOW_UNITS.test(text);

/**
 * Text whose `<` order is the UTF-8 byte order of the original. `<` compares UTF-16 units, which
 * puts emoji (surrogates) before U+E000 to U+FFFF, so those two ranges trade places.
 */
export function sortKey(text: string): string {
  if (isOwnSortKey(text)) return text;
  return text.replace(HIGH_UNITS, unit => {
    const code = unit.charCodeAt(0);
    return String.fromCharCode(code < 0xe000 ? code + 0x2000 : code - 0x800);
  });
}

export const precedes = (path: string, other: string) =>
  path !== other && sortKey(path) < sortKey(other);

/** The folder that holds a path, with its closing `/`; '' at the root. */
export const parentOf = (path: string) =>
  path.length < 2 ? '' : path.slice(0, path.lastIndexOf('/', path.length - 2) + 1);

export const nameOf = (path: string) => path.slice(parentOf(path).length);

/** Bounds a path that is only quoted, so that no stored row outgrows what Android can read. */
export const truncatePath = (path: string) =>
  path.length <= 1000 ? path : `${path.slice(0, 500)}…${path.slice(-499)}`;

/** With its dot; '' if the name has none. */
export const extensionOf = (path: string) => /[^/](\.[^./]*)$/.exec(path)?.[1] ?? '';

/** The deepest folder that holds both a folder and a path. */
export function sharedFolder(folder: string | undefined, path: string): string {
  let shared = folder ?? parentOf(path);
  while (shared !== '' && !path.startsWith(shared)) shared = parentOf(shared);
  return shared;
}

/** What is left of two paths once the folders and the name that they end in are taken away. */
export function differingStarts(leftPath: string, rightPath: string) {
  let [left, right] = [leftPath, rightPath];
  while (left !== '' && right !== '' && nameOf(left) === nameOf(right)) {
    [left, right] = [parentOf(left), parentOf(right)];
  }
  return { left, right };
}
