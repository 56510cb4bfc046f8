#!/usr/bin/env node
import { join } from 'node:path';
import { Threads } from './node/threads';

// Reads ahead share this pool, and those that wait for a slow card must leave room for other drives.
process.env.UV_THREADPOOL_SIZE ??= '16';

// The workers take as long to start as the rest takes to load, so they go first.
const threads = new Threads(join(__dirname, 'worker.js'));

void import('./program')
  .then(({ run }) => run(process.argv.slice(2), threads))
  .finally(() => threads.stop())
  .then(status => process.exit(status));
