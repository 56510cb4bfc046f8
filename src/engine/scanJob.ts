import type { HashJob, Job } from '@/types';
import type { JobControl } from './core/control';
import type { Host } from './core/ports';
import { saveText } from './files/write';
import type { Observer } from './job/attempt';
import type { Ending, ManifestOutput } from './job/kind';
import { outputOf } from './kinds';
import { runJob } from './runJob';

export const scanJob = (job: Job, host: Host, control: JobControl, observe: Observer) =>
  runJob(job, host, control, { observe });

export const hashOutput = (job: HashJob) => outputOf(job) as ManifestOutput;

export const saveManifest = (output: ManifestOutput, ending: Ending, host: Host) =>
  saveText(host.storage, output.file, () => output.text(ending, host.pages));
