import type { JobOf } from '@/types';
import type { ReportContext, ReportPart } from '../common/part';
import { comparePart } from './compare';

type Kind = ReportPart['kind'];
type PartOf<Type extends Kind> = (job: JobOf<Type>, context: ReportContext) => ReportPart;

export type ReportedJob = JobOf<Kind>;

const PARTS: { [Type in Kind]: PartOf<Type> } = {
  compare: comparePart
};

export const partOf: PartOf<Kind> = (job, context) =>
  (PARTS[job.type] as PartOf<Kind>)(job, context);
