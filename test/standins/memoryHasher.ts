import { createHash } from 'node:crypto';
import { faultOf } from '@/engine';

/** An accelerated digest over any storage: several lanes, several files a run, a chunk a step. */
export function memoryHasher(storage, { maxLanes = 4, filesPerBatch = 1 } = {}) {
  function start(files) {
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
          current ??= {
            reader: await storage.read(files[next].uri),
            sha: createHash('sha256'),
            bytes: 0
          };
          const file = current;
          const chunk = await file.reader.next();
          if (!chunk) return finish({ hash: file.sha.digest('hex'), bytes: file.bytes });
          file.sha.update(chunk);
          file.bytes += chunk.length;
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

  const digestSample = async bytes => createHash('sha256').update(bytes).digest('hex');
  return { maxLanes, filesPerBatch, start, digestSample };
}
