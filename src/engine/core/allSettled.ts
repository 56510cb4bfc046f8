import { Stopped } from './control';

/** Like `Promise.all`, but lets all the work end first, and puts a failure before a mere stop. */
export async function allSettled(work: Promise<unknown>[]): Promise<void> {
  const errors: unknown[] = [];
  await Promise.all(work.map(each => each.catch((error: unknown) => errors.push(error))));
  if (errors.length > 0) throw errors.find(error => !(error instanceof Stopped)) ?? errors[0];
}
