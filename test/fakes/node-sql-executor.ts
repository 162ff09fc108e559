import { DatabaseSync } from "node:sqlite";
import type { SqlExecutor, SqlValue } from "~/services/sql-executor";

/** Real SQLite, in memory unless `databasePath` is given. */
export function createNodeSqlExecutor(databasePath = ":memory:"): SqlExecutor {
	const connection = new DatabaseSync(databasePath, { returnArrays: true });
	return {
		executeScript: async (script) => connection.exec(script),
		async queryRows(statement, parameters) {
			const rows: unknown[] = connection.prepare(statement).all(...parameters);
			return rows as SqlValue[][];
		},
	};
}
