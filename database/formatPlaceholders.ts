/** Returns the rows of a VALUES clause, such as `(?, ?, ?), (?, ?, ?)` for 2 rows of 3 columns. */
export function formatPlaceholders(size: { rowCount: number; columnCount: number }): string {
  const row = `(${new Array<string>(size.columnCount).fill('?').join(', ')})`;
  return new Array<string>(size.rowCount).fill(row).join(', ');
}
