export type SqlByName = Readonly<Record<string, string>>;

/** SQL for a JSON object of some columns of the row that a query calls `alias`, and of expressions. */
export function jsonOf(
  alias: string,
  columns: readonly string[],
  expressions: SqlByName = {},
): string {
  const pairs = [
    ...columns.map((name) => `'${name}', ${alias}.${name}`),
    ...Object.entries(expressions).map(([name, sql]) => `'${name}', ${sql}`),
  ];
  return `json_build_object(${pairs.join(', ')})`;
}
