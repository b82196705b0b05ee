import { Eta } from 'eta';

const eta = new Eta();

/** Compiles HTML once. `<%= %>` escapes what it prints; `<%~ %>` is only for other templates' HTML. */
export function template<View extends object>(source: string): (view: View) => string {
  const compiled = eta.compile(source);
  return (view) => eta.render(compiled, view);
}
