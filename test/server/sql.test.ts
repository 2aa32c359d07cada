import { expect, test } from 'vitest';

import { compileSql, joinConditions, sql } from '@/server/database/sql';

test('numbers the parameters of nested fragments in order', () => {
  const statement = sql`SELECT ${'a'} WHERE ${sql`city = ${"b'; --"}`} LIMIT ${3}`;

  expect(compileSql(statement)).toEqual({ text: 'SELECT $1 WHERE city = $2 LIMIT $3', values: ['a', "b'; --", 3] });
});

test('parenthesises each condition, so that an OR cannot widen the others', () => {
  expect(compileSql(joinConditions([sql`a OR b`, sql`c`])).text).toBe('((a OR b) AND (c))');
});

test('joins absent conditions to TRUE', () => {
  expect(compileSql(joinConditions([false, null, undefined, ''])).text).toBe('TRUE');
});
