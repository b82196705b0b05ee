import { DefaultNamingStrategy, type Table } from 'typeorm';

/** Names keys and indexes as PostgreSQL itself would, so that migrations and plans are readable. */
export class ReadableNames extends DefaultNamingStrategy {
  override primaryKeyName(table: Table | string): string {
    return this.join(table, [], 'pkey');
  }

  override uniqueConstraintName(table: Table | string, columns: string[]): string {
    return this.join(table, columns, 'key');
  }

  override foreignKeyName(table: Table | string, columns: string[]): string {
    return this.join(table, columns, 'fkey');
  }

  override indexName(table: Table | string, columns: string[]): string {
    return this.join(table, columns, 'idx');
  }

  private join(table: Table | string, columns: string[], suffix: string): string {
    return [this.getTableName(table), ...columns, suffix].join('_');
  }
}
