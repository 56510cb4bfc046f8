import type { Storage } from '@/engine';
import { same } from './identity';
import { describe, list } from './listing';
import { read } from './reader';
import { write } from './writer';

export const storage: Storage = { list, describe, read, write, same };
