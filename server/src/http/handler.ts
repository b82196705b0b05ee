import type { ParsedInput, Route, RouteOutput, RouteTable } from '@tarima/contract';
import type { Request, Response } from 'express';
import type { ActingCaller, Caller } from '../accounts/caller';
import type { CreateOnce } from './create-once';

interface CallerByAccess {
  public: undefined;
  account: Caller;
  member: Caller;
  profile: ActingCaller;
  admin: Caller;
}

/** One admitted and checked request. */
export type Call<R extends Route> = ParsedInput<R> & {
  readonly caller: CallerByAccess[R['access']];
  readonly request: Request;
  readonly response: Response;
} & (R extends { creates: true } ? { readonly once: CreateOnce } : unknown);

export type Handler<R extends Route> = (call: Call<R>) => RouteOutput<R> | Promise<RouteOutput<R>>;

export type Handlers<Table extends RouteTable> = { [Name in keyof Table]: Handler<Table[Name]> };
