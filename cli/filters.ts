import type { Filters } from '@/types';

/** The options that both commands take. */
export const FILTER_OPTIONS = {
  'no-hidden': { type: 'boolean', default: false },
  'ignore-system': { type: 'boolean', default: false }
} as const;

export const filtersFrom = (values: Record<keyof typeof FILTER_OPTIONS, boolean>): Filters => ({
  includeHidden: !values['no-hidden'],
  ignoreSystem: values['ignore-system']
});
