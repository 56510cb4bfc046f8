import { createHash } from 'node:crypto';
import { createXXHash64 } from 'hash-wasm';
import { faultOf, HEAD_BYTES } from '@/engine';

const digestFor = async (algorithm = 'SHA-256') =>
  algorithm === 'XXH64' ? createXXHash64() : createHash(algorithm.replace('-', ''));

const digestSample = async (bytes, algorithm) =>
  (await digestFor(algorithm)).update(bytes).digest('hex');

/** An accelerated digest over any storage: several lanes, several files a batch, a chunk a step. */
export function memoryHasher(storage, { maxLanes = 4, filesPerBatch = 1 } = {}) {
  function start(files, algorithm) {
    let next = 0;
    let current = null;
    let closed = false;
    const release = () => {
      current?.reader.close();
      current = null;
    };
    const finish = digest => {
      release();
      next++;
      return { bytes: 0, digests: [digest] };
    };
    return {
      async advance() {
        try {
          const { uri, head } = files[next];
          current ??= {
            digest: await digestFor(algorithm),
            reader: await storage.read(uri),
            head: createHash('sha256'),
            bytes: 0
          };
          const file = current;
          const left = head === 'only' ? HEAD_BYTES - file.bytes : Infinity;
          const chunk = left > 0 && (await file.reader.next())?.subarray(0, left);
          if (!chunk) {
            const { bytes, reader } = file;
            return finish({
              hash: file.digest.digest('hex'),
              bytes,
              head: head && file.head.digest('hex'),
              fromDrive: reader.fromDrive
            });
          }
          file.digest.update(chunk);
          file.head.update(chunk.subarray(0, Math.max(0, HEAD_BYTES - file.bytes)));
          file.bytes += chunk.length;
          storage.bytesRead += chunk.length;
          return { bytes: chunk.length, digests: [] };
        } catch (error) {
          return finish({ fault: faultOf(error) });
        } finally {
          if (closed) release();
        }
      },
      close() {
        closed = true;
        release();
      }
    };
  }

  return { maxLanes, filesPerBatch, start, digestSample };
}
