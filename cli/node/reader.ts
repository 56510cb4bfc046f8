import { statSync } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import { CHUNK_BYTES, type Reader } from '@/engine';
import { DriveMeter } from './driveMeter';
import { rethrow } from './faults';
import { loadKernel } from './kernel';

class FileReader implements Reader {
  fromDrive?: boolean;
  private position = 0;

  constructor(
    private readonly file: FileHandle,
    private readonly meter: DriveMeter | null
  ) {}

  next = () => this.readChunk().catch(rethrow);

  close = () => void this.file.close().catch(() => {});

  private async readChunk(): Promise<Uint8Array | null> {
    const { file, meter, position } = this;
    if (position === 0) {
      meter?.sync();
      meter?.drop();
    }
    const buffer = new Uint8Array(CHUNK_BYTES);
    // The meter counts for its own thread, so it cannot leave the read to Node's pool.
    const length =
      meter?.read(buffer, CHUNK_BYTES, position) ??
      (await file.read(buffer, 0, CHUNK_BYTES, null)).bytesRead;
    this.position += length;
    if (length > 0) return buffer.subarray(0, length);
    this.fromDrive = meter?.confirms(position);
    return null;
  }
}

/** Reads a file or a pipe that the user named. Unless `cached`, a file is read past the cache. */
export async function read(path: string, cached: boolean): Promise<Reader> {
  const kernel = !cached && statSync(path).isFile() ? loadKernel() : null;
  const file = await open(path);
  return new FileReader(file, kernel && new DriveMeter(kernel, file.fd));
}
