import type { BackupRequest } from './backup';
import type { CompareRequest } from './compare';
import type { FileRequest } from './file';
import type { HashRequest } from './hash';
import type { JobRecord } from './record';
import type { UpdateRequest } from './update';

export type JobRequest = HashRequest | CompareRequest | BackupRequest | UpdateRequest | FileRequest;

export type Job = JobRecord & JobRequest;

export type JobOf<Type extends Job['type']> = Extract<Job, { type: Type }>;
