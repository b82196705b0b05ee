import type { z } from 'zod';

export type ParamRules = Readonly<Record<string, z.ZodType>>;
export type ParamsOf<Rules extends ParamRules> = { [Name in keyof Rules]?: z.output<Rules[Name]> };

/** Values of a query by name. In a change, `undefined` takes one away. */
export type Params = Readonly<Record<string, unknown>>;

/** Zero is a value. An empty text, an empty list and a flag that is off are none. */
export function isSet(value: unknown): boolean {
  return value !== undefined && value !== null && value !== false && String(value) !== '';
}

/** Reads each parameter by its own rule, so that one fault in a link does not lose the rest. */
export function readParams<Rules extends ParamRules>(rules: Rules, raw: Params): ParamsOf<Rules> {
  const entries = Object.entries(rules)
    .filter(([name]) => isSet(raw[name]))
    .map(([name, rule]) => [name, rule.safeParse(raw[name]).data]);
  return Object.fromEntries(entries.filter(([, value]) => isSet(value)));
}

/** Parameters as a route holds them: as text, with lists joined by commas. */
export function writeParams(params: Params): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, isSet(value) ? String(value) : undefined]),
  );
}

/** The change that takes these parameters away. */
export function without(names: readonly string[]): Record<string, undefined> {
  return Object.fromEntries(names.map((name) => [name, undefined]));
}
