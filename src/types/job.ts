import type { BackupRequest } from './backup';
import type { CompareRequest } from './compare';
import type { HashRequest } from './hash';
import type { JobRecord } from './record';

export type JobRequest = HashRequest | CompareRequest | BackupRequest;

export type Job = JobRecord & JobRequest;

export type JobOf<Type extends Job['type']> = Extract<Job, { type: Type }>;
