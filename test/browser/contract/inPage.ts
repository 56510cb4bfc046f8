// Runs in the browser, and lets a test call the real platform from outside it.
import { portableHasher } from '@/engine';
import { platform } from '@/platform/index.web';

const objects = new Map(
  Object.entries({ ...platform, portable: portableHasher(platform.storage) })
);

// Bytes cross as Base64, which is many times quicker than an array.
window.callHost = async (target, method, args, keepAs) => {
  const values = args.map(arg =>
    arg?.base64 === undefined ? arg : Uint8Array.fromBase64(arg.base64)
  );
  const result = await objects.get(target)[method](...values);
  if (keepAs) return void objects.set(keepAs, result);
  return result instanceof Uint8Array ? { base64: result.toBase64() } : result;
};
window.filesPerBatch = target => objects.get(target).filesPerBatch;
