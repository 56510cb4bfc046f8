import { useEffect, useState } from 'react';

/** State that goes back to null after a while, for a confirmation. */
export function useBriefly<Value>(ms: number) {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    if (value === null) return;
    const timer = setTimeout(() => setValue(null), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return [value, setValue] as const;
}
