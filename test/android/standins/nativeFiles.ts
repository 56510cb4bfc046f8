import { digestOf } from '../../support/listDigests';
import type { Phone } from './phone';

const CHUNK_BYTES = 1024 * 1024;
const HEAD_BYTES = 4096;

class ChunkReader {
  chunks = [];
  ended = false;
  private closed = false;
  private descriptor;

  constructor(
    private readonly open,
    readonly head = 'none'
  ) {}

  get fromDrive() {
    const { pipe, entry } = this.descriptor;
    const measurable = !pipe && entry.volume.direct && entry.bytes.length > 0;
    return this.ended && this.head !== 'only' && measurable;
  }

  async next() {
    this.ensureOpen();
    if (!this.descriptor) {
      this.descriptor = this.open();
      if (this.head !== 'only') this.descriptor.dropCache();
    }
    const chunk = await this.descriptor
      .read(this.head === 'only' ? HEAD_BYTES : CHUNK_BYTES)
      .catch(error => {
        this.close();
        throw new Error(`java.io.IOException: ${error.message}`);
      });
    this.ensureOpen();
    this.chunks.push(chunk);
    this.ended = chunk.length < CHUNK_BYTES;
    if (this.ended) this.close();
    return chunk;
  }

  digest(algorithm) {
    const content = Buffer.concat(this.chunks);
    return {
      hash: digestOf(algorithm, content),
      bytes: content.length,
      ...(this.head !== 'none' && { head: digestOf('SHA-256', content.subarray(0, HEAD_BYTES)) }),
      ...(this.fromDrive && { fromDrive: true })
    };
  }

  close() {
    this.closed = true;
    this.descriptor?.close();
  }

  private ensureOpen() {
    if (this.closed) throw new Error('java.io.IOException: The reader is closed');
  }
}

function hashBatch(readers: ChunkReader[], algorithm: string) {
  return {
    async advance(ms: number) {
      const step = { bytes: 0, digests: [] };
      // A drive that gives a chunk every 10 ms, and opens a file in 1 ms.
      const spent = () => (10 * step.bytes) / CHUNK_BYTES + step.digests.length;
      while (readers.length > 0) {
        try {
          const { length } = await readers[0].next();
          step.bytes += length;
          if (readers[0].ended) step.digests.push(readers.shift().digest(algorithm));
        } catch (error) {
          readers.shift();
          step.digests.push({ error: error.message });
        }
        if (spent() >= ms) break;
      }
      return step;
    },
    close: () => readers.forEach(reader => reader.close())
  };
}

/** The Kotlin module's readers, batches and outputs. */
export function nativeFiles(phone: Phone) {
  const handles = new Map();
  const readerOf = (uri, head?) => new ChunkReader(() => phone.resolver.open(uri, 'r'), head);

  function handle(id: number, create?) {
    if (!handles.has(id) && create) handles.set(id, create());
    if (!handles.has(id)) throw new Error('java.lang.IllegalStateException: The file is closed');
    return handles.get(id);
  }

  return {
    read: (id: number, uri: string) =>
      handle(id, () => readerOf(uri))
        .next()
        .then(chunk => new Uint8Array(chunk)),
    fromDrive: (id: number) => handle(id).fromDrive,
    hash(id: number, uris: string[], heads: string[], algorithm: string, ms: number) {
      phone.hashCalls++;
      const readers = uris.map((uri, at) => readerOf(uri, heads[at]));
      return handle(id, () => hashBatch(readers, algorithm)).advance(ms);
    },
    hashBytes: (bytes: Uint8Array, algorithm: string) => digestOf(algorithm, bytes),
    openOutput(id: number, uri: string, mode: string) {
      const { pipe, entry } = handle(id, () => phone.resolver.open(uri, mode));
      return pipe ? null : entry.bytes.length;
    },
    write: (id: number, bytes: Uint8Array) => handle(id).write(bytes),
    rewind: (id: number) => handle(id).seek(0),
    commit: (id: number) => void handle(id).close(),
    close(id: number) {
      handles.get(id)?.close();
      handles.delete(id);
    }
  };
}
