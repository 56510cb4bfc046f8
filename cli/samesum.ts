#!/usr/bin/env node
import { join } from 'node:path';
import { load } from './node/bytecode';
import { readPoolSize } from './node/readPool';
import { Threads } from './node/threads';
import type * as Program from './program';

const args = process.argv.slice(2);

// The environment is safe to change only while there is one thread.
process.env.UV_THREADPOOL_SIZE ??= String(readPoolSize(args));

// The workers take longer to start than the rest takes to load, so they go first.
const threads = new Threads(join(__dirname, 'worker.js'));
const { run } = load(join(__dirname, 'program.js')) as typeof Program;

void run(args, threads)
  .finally(() => threads.stop())
  .then(status => process.exit(status));
