/** Resolves after waiting taps and frames, which a promise alone would not let through. */
export const nextTask = () => new Promise<void>(resolve => setTimeout(resolve, 0));
