import { useState } from 'react';

/**
 * Lets a list of a million rows scroll anywhere at once, although some rows wrap. A row is taken to
 * have the usual height until it has been drawn, and only the exceptions are remembered.
 */
export function useRowHeights(usual: number) {
  const [heights] = useState(() => {
    const extras = new Map<number, number>();
    return {
      measured(index: number, height: number) {
        // A covered list measures 0.
        if (height > usual + 1) extras.set(index, height - usual);
        else if (height > 0) extras.delete(index);
      },
      layoutOf(index: number, start: number) {
        let offset = start + index * usual;
        extras.forEach((extra, at) => (offset += at < index ? extra : 0));
        return { index, offset, length: usual + (extras.get(index) ?? 0) };
      }
    };
  });
  return heights;
}
