/** A statement or a fragment of one. `values[index]` is bound between `parts[index]` and `parts[index + 1]`. */
export class Sql {
  constructor(
    readonly parts: readonly string[],
    readonly values: readonly unknown[],
    readonly isPrepared = false,
  ) {}
}

/** Binds each interpolated value as a parameter, and inlines each interpolated `Sql` fragment. */
export function sql(parts: TemplateStringsArray, ...values: unknown[]): Sql {
  return new Sql(parts, values);
}

/**
 * Like `sql`, but each connection parses the statement once and may reuse its plan. Use it for frequent
 * statements whose best plan does not depend on the parameter values, such as look-ups by key and inserts.
 */
export function preparedSql(parts: TemplateStringsArray, ...values: unknown[]): Sql {
  return new Sql(parts, values, true);
}

/** Inlines `text` without escaping. `text` must be a constant of the program, such as a table alias. */
export function rawSql(text: string): Sql {
  return new Sql([text], []);
}

export const EMPTY_SQL = rawSql('');

export function joinSql(fragments: readonly Sql[], separator: ', ' | ' AND ' | ' OR '): Sql {
  return new Sql([...fragments.map((_, index) => (index === 0 ? '' : separator)), ''], fragments);
}

/** Joins the `Sql` entries of `conditions` with AND, ignoring the others. Without any, the result is TRUE. */
export function joinConditions(conditions: readonly (Sql | false | '' | null | undefined)[]): Sql {
  const fragments = conditions.filter((condition) => condition instanceof Sql).map((condition) => sql`(${condition})`);
  return fragments.length === 0 ? sql`TRUE` : sql`(${joinSql(fragments, ' AND ')})`;
}

/** Flattens `statement` to the text, with numbered parameters, and the values that pg takes. */
export function compileSql(statement: Sql): { text: string; values: unknown[] } {
  let text = '';
  const values: unknown[] = [];

  function appendFragment(fragment: Sql): void {
    text += fragment.parts[0];
    fragment.values.forEach((value, index) => {
      if (value instanceof Sql) {
        appendFragment(value);
      } else {
        values.push(value);
        text += `$${values.length}`;
      }
      text += fragment.parts[index + 1];
    });
  }

  appendFragment(statement);
  return { text, values };
}
