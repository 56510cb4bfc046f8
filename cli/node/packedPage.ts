import { deserialize, serialize } from 'node:v8';
import type { Result } from '@/types';

// A page is packed a field at a time, since V8 takes as long to write out a small object as to
// write one long string. No field is named here, so a new one needs no change.

type Column =
  | { form: 'constant'; value: unknown }
  | { form: 'repeat' }
  | { form: 'text'; joined: string; lengths: Uint32Array }
  | { form: 'values'; values: unknown[] };

type Row = Record<string, unknown>;

function packColumn(values: unknown[], before: unknown[]): Column {
  if (values.every(value => value === values[0])) return { form: 'constant', value: values[0] };
  if (values.every((value, at) => value === before[at])) return { form: 'repeat' };
  if (!values.every(value => typeof value === 'string')) return { form: 'values', values };
  const lengths = new Uint32Array(values.map(({ length }) => length));
  return { form: 'text', joined: values.join(''), lengths };
}

function unpackColumn(column: Column, before: unknown[]): unknown[] {
  let end = 0;
  switch (column.form) {
    case 'constant':
      return before.map(() => column.value);
    case 'repeat':
      return before;
    case 'text':
      return before.map((_, at) => column.joined.slice(end, (end += column.lengths[at])));
    case 'values':
      return column.values;
  }
}

export function packPage(results: Result[]): Buffer {
  const fields = new Set<keyof Result>();
  for (const result of results) for (const field in result) fields.add(field as keyof Result);
  let values: unknown[] = [];
  const columns = [...fields].map(field => {
    const before = values;
    values = results.map(result => result[field]);
    return [field, packColumn(values, before)];
  });
  // A copy, since the serializer's own buffer may be twice as large as its content.
  return Buffer.from(serialize([results.length, columns]));
}

export function unpackPage(packed: Buffer): Result[] {
  const [length, columns] = deserialize(packed) as [number, [string, Column][]];
  const blank = Object.fromEntries(columns.map(([field]) => [field, undefined]));
  const rows = Array.from({ length }, (): Row => ({ ...blank }));
  let values: unknown[] = rows;
  for (const [field, column] of columns) {
    values = unpackColumn(column, values);
    for (let at = 0; at < length; at++) rows[at][field] = values[at];
  }
  return rows as unknown as Result[];
}
