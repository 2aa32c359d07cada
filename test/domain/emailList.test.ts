import { expect, test } from 'vitest';

import { emailListSchema, splitEmailList } from '@/domain/emailList';

test.each([
  ['commas and spaces', 'a@example.com, b@example.com c@example.com,'],
  ['a mail header', '"Rao, Asha" <a@example.com>; B. Nair <b@example.com>; c@example.com'],
  ['spreadsheet rows', 'Asha Rao\ta@example.com\r\nBala\tb@example.com\r\n\r\nChitra\tc@example.com\r\n'],
  ['repeats in another case', 'a@example.com\nb@example.com\nA@Example.com\nc@example.com'],
])('reads the addresses from %s', (_label, text) => {
  expect(splitEmailList(text)).toEqual(['a@example.com', 'b@example.com', 'c@example.com']);
});

test.each([
  ['a@example.com b.example.com', '“b.example.com” is not a valid e-mail address'],
  ['a@example.com\nbala', '“bala” is not a valid e-mail address'],
  ['a@example', '“a@example” is not a valid e-mail address'],
  [' , ', 'Enter an e-mail address'],
])('refuses %j with its cause', (text, expectedMessage) => {
  expect(emailListSchema.safeParse(text).error?.issues).toMatchObject([{ message: expectedMessage }]);
});
