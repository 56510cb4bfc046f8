import type { Storage } from '@/engine';
import { describe, same } from './identity';
import { list } from './listing';
import { read } from './reader';
import { write } from './writer';

export const storage: Storage = { list, describe, read, write, same };
