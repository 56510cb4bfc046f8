import type { JobOf } from '@/types';
import type { ReportContext, ReportPart } from '../common/part';
import { backupPart } from './backup';
import { comparePart } from './compare';
import { updatePart } from './update';

type Kind = ReportPart['kind'];
type PartOf<Type extends Kind> = (job: JobOf<Type>, context: ReportContext) => ReportPart;

export type ReportedJob = JobOf<Kind>;

const PARTS: { [Type in Kind]: PartOf<Type> } = {
  compare: comparePart,
  backup: backupPart,
  update: updatePart
};

export const partOf: PartOf<Kind> = (job, context) =>
  (PARTS[job.type] as PartOf<Kind>)(job, context);
