import { unzipSync } from 'fflate';
import Papa from 'papaparse';

/** Calls `visitRow` with each row of a table, by column name. */
export type TableReader = <Column extends string>(
  tableName: string,
  columns: readonly Column[],
  visitRow: (row: Readonly<Record<Column, string>>) => void
) => void;

/**
 * Opens a GTFS archive. Rows are streamed, because two tables have about a
 * million each. The reader throws if a table or a column is missing.
 */
export function openGtfsArchive(archive: Uint8Array): TableReader {
  return (tableName, columns, visitRow) => {
    const fileName = `${tableName}.txt`;
    const file = unzipSync(archive, {
      filter: ({ name }) => name === fileName,
    })[fileName];
    if (!file) throw new Error(`The GTFS archive has no ${fileName}`);

    const text = new TextDecoder().decode(file);
    const { fields = [] } = Papa.parse(text.slice(0, 1_000), {
      header: true,
      delimiter: ',',
    }).meta;
    const missingColumn = columns.find((column) => !fields.includes(column));
    if (missingColumn) {
      throw new Error(`${fileName} has no column ${missingColumn}`);
    }
    Papa.parse<Parameters<typeof visitRow>[0]>(text, {
      header: true,
      delimiter: ',',
      skipEmptyLines: true,
      step: ({ data }) => visitRow(data),
    });
  };
}
