import type { Expected, FileJob, FileVerdict } from '@/types';
import { hasProblems } from '../../job/notices';

const isSame = (a: Expected | null, b: Expected | null) => JSON.stringify(a) === JSON.stringify(b);

/** Whether the findings answer what is expected now. */
export const isAnswered = ({ findings, expected }: FileJob) =>
  findings !== undefined && isSame(findings.expected, expected);

/** The one place that may say `matches`. */
export function fileVerdictOf(job: FileJob): FileVerdict {
  const { state, findings, expected } = job;
  if (state !== 'completed' || !findings || !isAnswered(job)) return 'unfinished';
  if (!expected) return 'hashed';
  const { listed, digests } = findings;
  if (!listed) return hasProblems(job) ? 'inconclusive' : 'notListed';
  if (listed.hash === null) return 'inconclusive';
  if (!Object.values(digests).includes(listed.hash)) return 'differs';
  return hasProblems(job) ? 'inconclusive' : 'matches';
}
