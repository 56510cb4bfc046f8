import fc from 'fast-check';

export const SEEDED = { seed: 20270107, numRuns: 150 };

// Around `/` in byte order, the escapes, and the pair that UTF-16 orders the other way round.
const LETTERS = [...'ab.-0 *#\\\n\ré\ufffd\ufeffＡ📷'];

const name = fc
  .string({ unit: fc.constantFrom(...LETTERS), minLength: 1, maxLength: 3 })
  .filter(text => text !== '.' && text !== '..');

export const path = fc
  .array(fc.oneof(fc.constantFrom('a', 'b'), name), { minLength: 1, maxLength: 3 })
  .map(names => names.join('/'));

const content = fc.constantFrom('', 'x', 'y', 'xy', 'yx');

/** Drops each file whose name a folder has too. */
const asTree = entries =>
  Object.fromEntries(
    entries.filter(([file]) => !entries.some(([other]) => other.startsWith(`${file}/`)))
  );

export const tree = fc
  .array(fc.tuple(path, content), { minLength: 1, maxLength: 20, size: 'max' })
  .map(asTree);

/** Two trees that share most of their paths. */
export const treePair = fc
  .array(fc.tuple(path, fc.option(content), fc.option(content)), { maxLength: 20, size: 'max' })
  .map(rows =>
    [1, 2].map(side =>
      asTree(rows.filter(row => row[side] !== null).map(row => [row[0], row[side]]))
    )
  )
  .filter(trees => trees.every(files => Object.keys(files).length > 0));

export function naiveCompare(left, right) {
  const statusOf = file =>
    !(file in right)
      ? 'leftOnly'
      : !(file in left)
        ? 'rightOnly'
        : left[file] === right[file]
          ? 'match'
          : 'differ';
  return Object.fromEntries(Object.keys({ ...left, ...right }).map(file => [file, statusOf(file)]));
}
