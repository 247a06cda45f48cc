/** A text column that holds a `Value` as JSON. */
export type Json<Value> = string & { readonly holds: Value };

export function toJson<Value>(value: Value): Json<Value> {
  return JSON.stringify(value) as Json<Value>;
}

export function fromJson<Value>(json: Json<Value>): Value {
  return JSON.parse(json) as Value;
}

/** Triggers by which the database itself refuses to change or delete rows, those `when` picks out. */
export function frozenRows(table: string, when = '1'): string[] {
  return ['UPDATE', 'DELETE'].map(
    (action) =>
      `CREATE TRIGGER ${table}_no_${action.toLowerCase()} BEFORE ${action} ON ${table} WHEN ${when}
       BEGIN SELECT RAISE(ABORT, '${table} rows are frozen'); END`,
  );
}
