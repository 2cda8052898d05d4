import { generatedApi } from './generated/endpoints';

export * from './generated/endpoints';
export { requestLimits } from './generated/limits';

export const api = generatedApi;

type Endpoints = typeof api.endpoints;

export type QueryName = {
  [Name in keyof Endpoints]: Endpoints[Name] extends { useQuery: unknown } ? Name : never;
}[keyof Endpoints];
export type QueryArgs<Name extends QueryName> = Endpoints[Name]['Types']['QueryArg'];
export type QueryData<Name extends QueryName> = Endpoints[Name]['Types']['ResultType'];
