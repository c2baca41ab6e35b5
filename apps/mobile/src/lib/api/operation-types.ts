import type { endpoints } from '@wayword/contract/endpoints/all';
import type * as z from 'zod';

import type { operations } from './generated/schema';

export type OperationName = keyof operations & keyof typeof endpoints;

type BodyOption<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Json } ? Json : FormData }
  : { body?: never };

/** `path`, `query` and `body`, as the OpenAPI file declares them. */
export type OperationRequest<Name extends OperationName> = Pick<
  operations[Name]['parameters'],
  'path' | 'query'
> &
  BodyOption<operations[Name]>;

/** The query parameters of a list, without its cursor. */
export type ListQuery<Name extends OperationName> = Omit<
  NonNullable<operations[Name]['parameters']['query']>,
  'cursor'
>;

/** The validated JSON body, the text of a download, or undefined for a 204. */
export type OperationReply<Name extends OperationName> = (typeof endpoints)[Name] extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : (typeof endpoints)[Name] extends { downloadTypes: unknown }
    ? string
    : undefined;

/** Calls one endpoint. Rejects only with `ApiError`. */
export type CallApi = <Name extends OperationName>(
  name: Name,
  request: OperationRequest<Name>,
) => Promise<OperationReply<Name>>;
