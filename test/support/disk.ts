import { spawn, spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Threads } from '../../cli/node/threads';

export const BUILT = join(__dirname, '../../dist/cli');

const made = [];
afterAll(() => made.forEach(folder => rmSync(folder, { recursive: true, force: true })));

/** A new temporary folder that holds `{ path: content }`. */
export function realFolder(files = {}) {
  const root = mkdtempSync(join(tmpdir(), 'samesum-'));
  made.push(root);
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), content);
  }
  return root;
}

export const realFile = (content, name = 'list.sha256') =>
  join(realFolder({ [name]: content }), name);

export function samesum(args, options = {}) {
  const command = [join(BUILT, 'samesum.js'), ...args];
  return spawnSync(process.execPath, command, { encoding: 'utf8', maxBuffer: 1e9, ...options });
}

export function samesumJson(...args) {
  const { status, stdout } = samesum([...args, '--json']);
  return { status, ...JSON.parse(stdout) };
}

export const compareJson = (...args) => samesumJson('compare', ...args);

/** The command's worker threads, for this test file. */
export function startThreads() {
  const threads = new Threads(join(BUILT, 'worker.js'));
  afterAll(() => threads.stop());
  // Jest runs no `afterAll` for a file whose tests are all skipped.
  for (const { worker } of threads.all) worker.unref();
  return threads;
}

/** Hashes files as one batch, a chunk at a step. */
export async function digestsOf(hasher, files, algorithm) {
  const batch = hasher.start(files, algorithm);
  const digests = [];
  while (digests.length < files.length) digests.push(...(await batch.advance(0)).digests);
  batch.close();
  return digests;
}

/** Runs a line of bash in which `samesum` is the command. */
export function inShell(line, cwd) {
  const command = `samesum() { '${process.execPath}' '${join(BUILT, 'samesum.js')}' "$@"; }`;
  return spawnSync('bash', ['-c', `${command}; ${line}`], { cwd, encoding: 'utf8' });
}

export const startSamesum = (args, options = {}) =>
  spawn(process.execPath, [join(BUILT, 'samesum.js'), ...args], options);
