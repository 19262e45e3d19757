import type { SqlConnection } from './database';

export interface TableMapping<Row> {
  /** A select list that aliases each column to its field name. */
  selectList: string;
  /** Inserts `rows`, or updates those whose id exists. */
  upsertRows(connection: SqlConnection, rows: readonly Row[]): Promise<void>;
}

function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Maps each camelCase name in `fields` to the snake_case column of `tableName`. */
export function createTableMapping<Row extends { id: string }>(
  tableName: string,
  fields: readonly (keyof Row & string)[],
  getSearchText: (row: Row) => string,
): TableMapping<Row> {
  const columns = [...fields.map(getColumnName), 'search_text'];
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  // One JSON parameter carries any number of rows in one native call. INSERT OR REPLACE is not
  // usable: it deletes the existing row first, which cascades to a student's assessments.
  const upsertSql = `
    INSERT INTO ${tableName} (${columns.join(', ')})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;

  return {
    selectList: fields
      .map((field) => `${tableName}.${getColumnName(field)} AS ${field}`)
      .join(', '),
    async upsertRows(connection, rows) {
      const values = rows.map((row) => [...fields.map((field) => row[field]), getSearchText(row)]);
      await connection.runAsync(upsertSql, [JSON.stringify(values)]);
    },
  };
}
