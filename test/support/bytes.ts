import { createHash } from 'node:crypto';

export const sha256 = content => createHash('sha256').update(content).digest('hex');

/** Bytes that look random and are the same on every run. */
export const noise = (size, seed = '') =>
  createHash('shake256', { outputLength: size }).update(`${seed}:${size}`).digest();

export const byteOrder = (a, b) => Buffer.compare(Buffer.from(a), Buffer.from(b));

/** The manifest of `{ path: content }`, written without the engine. */
export function manifestOf(files) {
  const line = path => {
    const name = path.replaceAll('\\', '\\\\').replaceAll('\n', '\\n').replaceAll('\r', '\\r');
    return `${name === path ? '' : '\\'}${sha256(files[path])}  ${path === '-' ? './-' : name}\n`;
  };
  return Object.keys(files).sort(byteOrder).map(line).join('');
}

/** `count` small files, a hundred to a folder. */
export const manyFiles = (count, content = at => `content ${at}`) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, at) => [
      `${String(Math.floor(at / 100)).padStart(4, '0')}/IMG_${String(at).padStart(6, '0')}.JPG`,
      content(at)
    ])
  );
