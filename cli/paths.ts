import { lstatSync, realpathSync, statSync, type Stats } from 'node:fs';
import { getSystemErrorMap } from 'node:util';
import type { FileRef, Side } from '@/types';
import { Mounts } from './node/mounts';
import { Refusal } from './terminal';

/** Turns a failed look at a path into a line such as "photos: no such file or directory". */
export function atPath<Value>(path: string, look: (path: string) => Value): Value {
  try {
    return look(path);
  } catch (error) {
    const { errno = 0, message } = error as NodeJS.ErrnoException;
    throw new Refusal(`${path}: ${getSystemErrorMap().get(errno)?.[1] ?? message}`);
  }
}

export const inspect = (path: string): Stats => atPath(path, () => statSync(path));

export function refTo(path: string): FileRef {
  try {
    // The hasher follows no link to a file, so one that the user names is followed here.
    const follow = lstatSync(path).isSymbolicLink() && statSync(path).isFile();
    const uri = follow ? realpathSync(path) : path;
    return { uri, displayName: path, location: new Mounts().volumeName(path) };
  } catch {
    return { uri: path, displayName: path };
  }
}

export const sideAt = (path: string): Side => ({
  kind: inspect(path).isDirectory() ? 'folder' : 'manifest',
  ref: refTo(path)
});

export function folderAt(path: string): FileRef {
  if (!inspect(path).isDirectory()) throw new Refusal(`${path}: not a folder`);
  return refTo(path);
}

export function manifestAt(path: string): FileRef {
  if (inspect(path).isDirectory()) throw new Refusal(`${path}: a folder, not a manifest`);
  return refTo(path);
}
