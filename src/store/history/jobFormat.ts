import * as v from 'valibot';
import { STATUSES_BY_GRAVITY, withHostNotices } from '@/engine';
import type { HostNotice, Job } from '@/types';

const count = v.pipe(v.number(), v.minValue(0));
const kinded = v.looseObject({ kind: v.string() });
const ref = v.looseObject({ uri: v.pipe(v.string(), v.nonEmpty()), displayName: v.string() });
const side = v.object({ kind: v.picklist(['folder', 'manifest']), ref });
const log = v.object({ id: v.string(), pages: count, tail: count });

const record = v.looseObject({
  id: v.string(),
  state: v.picklist(['queued', 'running', 'paused', 'completed', 'cancelled', 'failed']),
  createdAt: v.number(),
  updatedAt: v.number(),
  failure: v.nullable(kinded),
  cursor: v.string(),
  filesDone: count,
  bytesDone: count,
  counts: v.object(v.entriesFromList(STATUSES_BY_GRAVITY, count)),
  skipped: v.array(v.looseObject({ path: v.string() })),
  notices: v.array(kinded),
  log,
  earlierLogs: v.array(log)
});

const REQUESTS = {
  hash: v.looseObject({ type: v.literal('hash'), source: ref, output: ref, base: v.nullable(ref) }),
  compare: v.looseObject({
    type: v.literal('compare'),
    left: side,
    right: side,
    stripPrefix: v.object({ left: v.string(), right: v.string() })
  })
} satisfies Record<Job['type'], unknown>;

const request = v.variant('type', Object.values(REQUESTS));

/** A record of version 1.0 has a flag in place of `hostNotices`. */
type StoredJob = Job & { mediaLocationDenied?: boolean };

/** Throws if the record is damaged. `hostNotices` are those that this host gives every job. */
export function decodeJob(text: string, hostNotices: HostNotice[]): Job {
  const parsed: unknown = JSON.parse(text);
  for (const schema of [record, request]) v.parse(schema, parsed);
  const { mediaLocationDenied, ...job } = parsed as StoredJob;
  if (mediaLocationDenied === undefined) return job;
  const own: HostNotice[] = mediaLocationDenied ? [{ kind: 'mediaLocationDenied' }] : [];
  return withHostNotices({ ...job, hostNotices: own }, hostNotices);
}
