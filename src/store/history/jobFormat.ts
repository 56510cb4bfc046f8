import * as v from 'valibot';
import { CHANGE_KINDS, STATUSES_BY_GRAVITY } from '@/engine';
import type { HostNotice, Job } from '@/types';
import { upgrade, type FirstJob } from './upgrade';

const count = v.pipe(v.number(), v.minValue(0));
const kinded = v.looseObject({ kind: v.string() });
const ref = v.looseObject({ uri: v.pipe(v.string(), v.nonEmpty()), displayName: v.string() });
const side = v.object({ kind: v.picklist(['folder', 'manifest']), ref });
const log = v.object({ id: v.string(), pages: count, tail: count });

const amount = v.object({ files: count, bytes: v.nullable(count) });
const findings = v.looseObject({ found: count, missing: amount, folder: v.string() });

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

const additions = v.looseObject({
  hostNotices: v.array(kinded),
  readings: v.record(v.string(), v.object({ first: v.number(), last: v.number() })),
  manifests: v.record(v.string(), v.looseObject({ algorithms: v.array(v.string()) })),
  label: v.nullable(v.string())
});

const REQUESTS = {
  hash: v.looseObject({ type: v.literal('hash'), source: ref, output: ref, base: v.nullable(ref) }),
  compare: v.looseObject({
    type: v.literal('compare'),
    left: side,
    right: side,
    stripPrefix: v.object({ left: v.string(), right: v.string() })
  }),
  backup: v.looseObject({
    type: v.literal('backup'),
    original: side,
    backups: v.array(ref),
    onListedDrive: v.optional(v.array(v.boolean())),
    manifestModified: v.nullish(v.number()),
    output: v.nullable(ref),
    basis: v.nullish(
      v.looseObject({ log, notices: v.array(kinded), kept: v.array(v.nullable(findings)) })
    ),
    summary: v.optional(
      v.looseObject({
        original: amount,
        missing: amount,
        missingByExtension: v.array(amount),
        backups: v.array(findings)
      })
    )
  }),
  update: v.looseObject({
    type: v.literal('update'),
    folder: ref,
    manifest: ref,
    output: v.nullable(ref),
    accept: v.object({ groups: v.array(v.string()), suspects: v.array(v.string()) }),
    changes: v.optional(
      v.looseObject({
        counts: v.object(v.entriesFromList(CHANGE_KINDS, count)),
        renames: v.array(v.unknown())
      })
    )
  }),
  file: v.looseObject({
    type: v.literal('file'),
    file: ref,
    expected: v.nullable(v.union([v.object({ checksum: v.string() }), v.object({ list: ref })])),
    findings: v.optional(
      v.looseObject({ stamp: v.looseObject({}), digests: v.record(v.string(), v.string()) })
    )
  })
} satisfies Record<Job['type'], unknown>;

const request = v.variant('type', Object.values(REQUESTS));

/** Throws if the record is damaged. `hostNotices` are those that this host gives every job. */
export function decodeJob(text: string, hostNotices: HostNotice[]): Job {
  const parsed: unknown = JSON.parse(text);
  for (const schema of [record, request]) v.parse(schema, parsed);
  const stored = parsed as Job | FirstJob;
  const job = 'mediaLocationDenied' in stored ? upgrade(stored, hostNotices) : stored;
  v.parse(additions, job);
  return job;
}
