import { Foundation1799000000000 } from './1799000000000-foundation';

// TypeORM runs these in the order of the timestamps in their names.
// prettier-ignore
export const migrations = [
  Foundation1799000000000,
];
