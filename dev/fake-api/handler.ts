import type { FastifyReply } from 'fastify';

import type { EndpointName, EndpointOutput, EndpointResponse, Endpoints } from '@/domain/api';
import type { Profile } from '@/domain/api/account';
import { DomainError } from '@/domain/errors';
import type { PageQuery } from '@/domain/primitives';
import type { ReceivedFile } from '@/server/http/multipart';

import type { Store, StoredMember, StoredOrganisation } from './store';

export type Caller = { member: StoredMember; organisation: StoredOrganisation };

export type Context<Name extends EndpointName> = (Endpoints[Name] extends { access: string } ? object : Caller) & {
  store: Store;
  user: Endpoints[Name] extends { access: 'public' } ? undefined : Profile;
  id: string;
  query: EndpointOutput<Name, 'query'>;
  body: EndpointOutput<Name, 'body'>;
  file: Endpoints[Name] extends { isMultipart: true } ? ReceivedFile : undefined;
  reply: FastifyReply;
  sendSignInCode: (email: string, code: string) => void;
};

/** A handler is synchronous and makes its checks before its first change, which makes each write atomic. */
export type Handlers = {
  [Name in EndpointName]?: (
    context: Context<Name>,
  ) => Endpoints[Name] extends { isDownload: true } ? Buffer : EndpointResponse<Name>;
};

/** The cursor is the index of the page's first item. */
export function paginateItems<Item>(allItems: Item[], { limit, cursor }: PageQuery) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  const nextCursor = endIndex < allItems.length ? String(endIndex) : null;
  return { items: allItems.slice(startIndex, endIndex), nextCursor, totalCount: allItems.length };
}

/** An omitted filter matches every value. */
export function matchesFilter(filterValue: string | undefined, ...values: unknown[]): boolean {
  return filterValue === undefined || values.some((value) => String(value) === filterValue);
}

export function createNotImplementedError(): DomainError {
  return new DomainError(
    'not_implemented',
    'The fake API does not cover this. Start the full server with npm run dev.',
  );
}
