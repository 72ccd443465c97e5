export type SqlValue = string | number | null;

export interface Sql {
  /** Runs any number of statements without parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  executeQuery<Row = never>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}
