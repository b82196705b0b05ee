import { Column, type ColumnOptions } from 'typeorm';

/** A moment kept to the millisecond, as a `Date` is, so that it survives a trip through a cursor. */
export function Instant(options: ColumnOptions = {}): PropertyDecorator {
  return Column({ ...options, type: 'timestamptz', precision: 3 });
}

export function CreatedAt(): PropertyDecorator {
  return Instant({ default: () => 'now()' });
}

/** The SQL of a check that a column holds one of the contract's values. */
export function oneOf(column: string, values: readonly string[]): string {
  return `${column} IN (${values.map((value) => `'${value}'`).join(', ')})`;
}
