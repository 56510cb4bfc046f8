import { createRequire } from 'node:module';
import type Koffi from 'koffi';

const ADVICE = { random: 1, willNeed: 3, dontNeed: 4 };
const SEEK = { data: 3, hole: 4 };
const RUSAGE_THREAD = 1;
/** `struct rusage` is 18 longs, and `ru_inblock` counts in units of 512 bytes. */
const RUSAGE = { longs: 18, inblock: 11, unit: 512 };

/** The calls to Linux that Node lacks. */
export interface Kernel {
  /** Applies to the whole file. It may be ignored, so it proves nothing. */
  advise(descriptor: number, advice: keyof typeof ADVICE): void;
  /** How many bytes this thread has had from drives so far, read-ahead included. */
  fetchedBytes(): number;
  /** Where the next data or hole begins, or -1. */
  seek(descriptor: number, from: number, to: keyof typeof SEEK): number;
}

function bind(): Kernel {
  const koffi = createRequire(__filename)('koffi') as typeof Koffi;
  const libc = koffi.load(null);
  const fadvise = libc.func('posix_fadvise', 'int', ['int', 'long', 'long', 'int']);
  const getrusage = libc.func('getrusage', 'int', ['int', 'void *']);
  const lseek = libc.func('lseek', 'long', ['int', 'long', 'int']);
  const usage = new (koffi.sizeof('long') === 8 ? BigUint64Array : Uint32Array)(RUSAGE.longs);
  return {
    advise: (descriptor, advice) => fadvise(descriptor, 0, 0, ADVICE[advice]),
    fetchedBytes() {
      getrusage(RUSAGE_THREAD, usage);
      return Number(usage[RUSAGE.inblock]) * RUSAGE.unit;
    },
    seek: (descriptor, from, to) => Number(lseek(descriptor, from, SEEK[to]))
  };
}

let kernel: Kernel | null | undefined;

/** Null on other systems, and where koffi or a call is missing. Jobs then run unconfirmed. */
export function loadKernel(): Kernel | null {
  try {
    if (kernel === undefined) kernel = process.platform === 'linux' ? bind() : null;
  } catch {
    kernel = null;
  }
  return kernel;
}
