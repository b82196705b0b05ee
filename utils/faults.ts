export interface Fault {
  /** Its place in the form: `details.rooms.0.name`. */
  readonly path: string;
  readonly message: string;
}

/** Flattens a form's errors, which are nested as its values are. */
export function faultsIn(errors: unknown, parents: readonly string[] = []): Fault[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') {
    return [{ path: parents.join('.'), message: errors.message }];
  }
  return Object.entries(errors).flatMap(([key, inner]) => faultsIn(inner, [...parents, key]));
}

/** Whether a path is that of a field, or of a part of it. */
export function isWithin(path: string, field: string): boolean {
  return `${path}.`.startsWith(`${field}.`);
}
