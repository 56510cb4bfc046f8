import { constants } from 'node:fs';
import { createRequire } from 'node:module';
import type Koffi from 'koffi';

const ADVICE = { random: 1, sequential: 2, willNeed: 3, dontNeed: 4 };
const [SEEK_DATA, SEEK_HOLE] = [3, 4];
const F_SETFL = 4;
const RUSAGE_THREAD = 1;
/** `struct rusage` is 18 longs, and `ru_inblock` counts in units of 512 bytes. */
const RUSAGE = { longs: 18, inblock: 11, unit: 512 };
const [MADV_HUGEPAGE, MADV_COLLAPSE] = [14, 25];
const HUGE_PAGE_BYTES = 2 * 1024 * 1024;
export const PAGE_BYTES = 4096;

/** The calls to Linux that Node lacks. */
export interface Kernel {
  /** How many files the process may have open, over all its threads. */
  maxOpenFiles: number;
  /** Applies to the file's first `length` bytes, or to all. It may be ignored, so it proves nothing. */
  advise(descriptor: number, advice: keyof typeof ADVICE, length?: number): void;
  /** How many bytes this thread has asked of drives so far, read-ahead included. */
  fetchedBytes(): number;
  /** A file's size without its holes. */
  storedBytes(descriptor: number): number;
  /** Turns `O_DIRECT` on or off. False where the file system refuses. */
  setDirect(descriptor: number, direct: boolean): boolean;
  /** Memory that starts on a page, as `O_DIRECT` demands. */
  alignedBuffer(length: number): Uint8Array;
  /** The same, in huge pages. Null where the system gives none, or cannot tell, as before Linux 6.1. */
  hugeBuffer(length: number): Uint8Array | null;
}

function bind(): Kernel {
  const koffi = createRequire(__filename)('koffi') as typeof Koffi;
  const libc = koffi.load(null);
  const fadvise = libc.func('posix_fadvise', 'int', ['int', 'long', 'long', 'int']);
  const getrusage = libc.func('getrusage', 'int', ['int', 'void *']);
  const lseek = libc.func('lseek', 'long', ['int', 'long', 'int']);
  const fcntl = libc.func('fcntl', 'int', ['int', 'int', '...']);
  const madvise = libc.func('madvise', 'int', ['void *', 'size_t', 'int']);
  const usage = new (koffi.sizeof('long') === 8 ? BigUint64Array : Uint32Array)(RUSAGE.longs);

  function alignedTo(unit: number, length: number): Uint8Array {
    const roomy = new Uint8Array(length + unit);
    const start = unit - Number(koffi.address(roomy) % BigInt(unit));
    return roomy.subarray(start, start + length);
  }

  return {
    maxOpenFiles: libc.func('getdtablesize', 'int', [])() as number,
    advise: (descriptor, advice, length = 0) => fadvise(descriptor, 0, length, ADVICE[advice]),
    fetchedBytes() {
      getrusage(RUSAGE_THREAD, usage);
      return Number(usage[RUSAGE.inblock]) * RUSAGE.unit;
    },
    storedBytes(descriptor) {
      let [total, end] = [0, 0];
      for (let start; (start = Number(lseek(descriptor, end, SEEK_DATA))) >= end;) {
        end = Number(lseek(descriptor, start, SEEK_HOLE));
        if (end <= start) return Infinity;
        total += end - start;
      }
      return koffi.errno() === koffi.os.errno.ENXIO ? total : Infinity;
    },
    setDirect: (descriptor, direct) =>
      fcntl(descriptor, F_SETFL, 'int', direct ? constants.O_DIRECT : 0) === 0,
    alignedBuffer: length => alignedTo(PAGE_BYTES, length),
    hugeBuffer(length) {
      const buffer = alignedTo(HUGE_PAGE_BYTES, length);
      madvise(buffer, length, MADV_HUGEPAGE);
      for (let at = 0; at < length; at += HUGE_PAGE_BYTES) buffer[at] = 1;
      return madvise(buffer, length, MADV_COLLAPSE) === 0 ? buffer : null;
    }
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
