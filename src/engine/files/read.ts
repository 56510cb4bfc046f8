import type { Storage } from '../core/ports';

export async function* readChunks(storage: Storage, uri: string): AsyncGenerator<Uint8Array> {
  const reader = await storage.read(uri);
  try {
    for (let chunk = await reader.next(); chunk; chunk = await reader.next()) yield chunk;
  } finally {
    reader.close();
  }
}
