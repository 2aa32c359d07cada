import { z } from 'zod';

import { inviteBatchInputSchema } from './api/memberships';
import { emailSchema } from './primitives';

const QUOTED_NAME_PATTERN = /"[^"@]*"\s*(?=<)/g;
const ENTRY_SEPARATOR_PATTERN = /[,;\r\n]/;
const WORD_SEPARATOR_PATTERN = /[\s<>"]+/;
// A mistyped address still has an @ or ends like a domain, so it is reported instead of being skipped as a name.
const ADDRESS_LIKE_PATTERN = /@|\.[a-z]{2,}$/;

/** Returns the addresses in `entry` without the name around them, or the whole entry when it has none. */
function extractAddresses(entry: string): string[] {
  const addresses = entry.split(WORD_SEPARATOR_PATTERN).filter((word) => ADDRESS_LIKE_PATTERN.test(word));
  return addresses.length > 0 ? addresses : [entry.trim()];
}

/** Splits text pasted from a mail header or a spreadsheet into distinct, unvalidated addresses. */
export function splitEmailList(text: string): string[] {
  const addresses = text.replace(QUOTED_NAME_PATTERN, '').split(ENTRY_SEPARATOR_PATTERN).flatMap(extractAddresses);
  return [...new Set(addresses.filter(Boolean).map((address) => address.toLowerCase()))];
}

function getEmailListError(text: string): string | undefined {
  const emails = splitEmailList(text);
  const invalidEmail = emails.find((email) => !emailSchema.safeParse(email).success);
  if (invalidEmail) return `“${invalidEmail}” is not a valid e-mail address`;
  return inviteBatchInputSchema.shape.emails.safeParse(emails).error?.issues[0]?.message;
}

/** Text that `splitEmailList` turns into a valid list of addresses to invite. */
export const emailListSchema = z.string().superRefine((text, context) => {
  const message = getEmailListError(text);
  if (message) context.addIssue({ code: 'custom', message });
});
