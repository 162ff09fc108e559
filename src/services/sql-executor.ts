export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. */
export interface SqlExecutor {
	executeScript(script: string): Promise<void>;
	/** Runs one statement and returns each result row as an array of column values. */
	queryRows(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
