import { File, type FileHandle, type FileMode } from 'expo-file-system';

/**
 * A file that is open in expo-file-system. It must be a real file on the phone: the library opens
 * on the JavaScript thread, cannot read a pipe, and takes an unknown size for an empty file.
 */
export class LocalFile {
  readonly handle: FileHandle;
  private idle: Promise<unknown> = Promise.resolve();

  constructor(uri: string, mode: FileMode) {
    this.handle = new File(uri).open(mode);
  }

  use<T>(call: (handle: FileHandle) => Promise<T>): Promise<T> {
    const result = call(this.handle);
    this.idle = result.catch(() => {});
    return result;
  }

  /** Closing during a read or write would block the JavaScript thread until the drive answers. */
  close(): void {
    this.idle.then(() => this.handle.close()).catch(console.warn);
  }
}
