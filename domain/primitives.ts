import { z } from 'zod';

import { LIMITS } from './limits';
import { formatQuantity } from './text';

const DEFAULT_PAGE_SIZE = 50;
const MIN_REASON_LENGTH = 5;
// PostgreSQL refuses NUL in text, and an unpaired surrogate in JSON.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export const idSchema = z.guid('This is not a valid ID').toLowerCase();
export function createIdListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .array(itemSchema)
    .max(LIMITS.idsPerRequest, `Choose at most ${formatQuantity(LIMITS.idsPerRequest, 'item')}`);
}

export const idListSchema = createIdListSchema(idSchema);

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1970' && isoText < '2200';
}

export const dateSchema = z.iso.date('Enter a valid date').refine(hasSupportedYear, 'Enter a valid date');
export const instantSchema = z.iso.datetime({ offset: true }).refine(hasSupportedYear, 'Enter a valid time');

/** A boolean in a query string. */
export const booleanTextSchema = z.enum(['true', 'false']);

export function createTextSchema(label: string, maxLength: number = LIMITS.textLength) {
  return z
    .string({ error: ({ input }) => (input === undefined ? `${label} is required` : `${label} must be text`) })
    .trim()
    .max(maxLength, `${label} can have at most ${formatQuantity(maxLength, 'character')}`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), `${label} contains a character that cannot be saved`);
}

export function createRequiredTextSchema(label: string, maxLength: number = LIMITS.nameLength) {
  return createTextSchema(label, maxLength).min(1, `${label} is required`);
}

/** The explanation for rejecting, reopening or voiding something. */
export const reasonSchema = createTextSchema('Comment').refine(
  (text) => [...text].length >= MIN_REASON_LENGTH,
  `Enter a comment of at least ${MIN_REASON_LENGTH} characters`,
);

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid e-mail address')
  .pipe(z.email('Enter a valid e-mail address'));

/** The body of a write that has no other fields. Every write body extends it. */
export const writeSchema = z.object({ clientRef: idSchema.optional() });

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageSize, `A page holds at most ${LIMITS.pageSize} items`)
    .default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(LIMITS.textLength).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function createCountedPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return createPageSchema(itemSchema).extend({ totalCount: z.number() });
}
