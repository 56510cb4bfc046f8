/** Lets waiting taps and frames through, which a promise alone would not. */
export const nextTask = () => new Promise<void>(resolve => setTimeout(resolve, 0));
