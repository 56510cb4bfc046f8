export async function childrenOf(storage, uri) {
  return Object.fromEntries((await storage.list(uri)).map(child => [child.name, child]));
}

export async function hashAll(hasher, files, { ms = 0, algorithm } = {}) {
  const result = { digests: [], steps: [] };
  for (let at = 0; at < files.length; at += hasher.filesPerBatch) {
    const batch = files.slice(at, at + hasher.filesPerBatch);
    const run = hasher.start(batch, algorithm);
    while (result.digests.length < at + batch.length) {
      const { bytes, digests } = await run.advance(ms);
      result.steps.push(bytes);
      result.digests.push(...digests);
    }
    run.close();
  }
  return result;
}
