import type { AcceleratedHasher, Digest, FileToHash, HashBatch, HashStep } from '@/engine';
import { native, NativeStream, skipReason } from './native';

function start(files: FileToHash[]): HashBatch {
  const remaining = files.map(({ uri }) => ({ uri, stream: new NativeStream(), bytes: 0 }));

  function finish(bytes: number, digest: Digest): HashStep {
    remaining.shift();
    return { bytes, digests: [digest] };
  }

  return {
    async advance(ms) {
      const file = remaining.at(0);
      if (!file) return { bytes: 0, digests: [] };
      try {
        const { bytes, hash } = await file.stream.step(
          id => native.hash(id, file.uri, ms),
          step => Boolean(step.hash)
        );
        file.bytes += bytes;
        return hash ? finish(bytes, { hash, bytes: file.bytes }) : { bytes, digests: [] };
      } catch (error) {
        return finish(0, { fault: skipReason(error) });
      }
    },
    close: () => remaining.forEach(file => file.stream.close())
  };
}

export const accelerated: AcceleratedHasher = {
  maxLanes: native.cores,
  filesPerBatch: 1,
  start,
  digestSample: bytes => native.hashBytes(bytes)
};
