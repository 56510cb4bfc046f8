import type { Plan } from '../../pipeline/plan';
import type { Entry } from '../../sides/entry';

const sizesDiffer = (left: Entry, right: Entry) =>
  left.size !== null && right.size !== null && left.size !== right.size;

/** Reads the files that both sides have, unless their sizes already differ. */
export const comparePlan: Plan = {
  needs: (_, { left, right }) => left !== null && right !== null && !sizesDiffer(left, right),
  judge: (left, right) => (left.hash !== null && left.hash === right.hash ? 'match' : 'differ')
};
