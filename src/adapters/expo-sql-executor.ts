import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import type { SqlExecutor, SqlValue } from "~/services/sql-executor";

const MAX_IDLE_STATEMENT_COUNT = 100;

/** Reuses prepared statements, which saves two of the five native calls of a query. */
export async function openExpoSqlExecutor(fileName: string): Promise<SqlExecutor> {
	const connection = await openDatabaseAsync(fileName);
	/** By SQL text, least recently used first. */
	const idleStatements = new Map<string, SQLiteStatement>();

	async function evictIdleStatement(): Promise<void> {
		const [oldestEntry] = idleStatements;
		if (oldestEntry && idleStatements.size > MAX_IDLE_STATEMENT_COUNT) {
			const [statement, prepared] = oldestEntry;
			idleStatements.delete(statement);
			await prepared.finalizeAsync();
		}
	}

	return {
		executeScript: (script) => connection.execAsync(script),
		async queryRows(statement, parameters) {
			const prepared = idleStatements.get(statement) ?? (await connection.prepareAsync(statement));
			idleStatements.delete(statement);
			try {
				const result =
					await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
				const rows = await result.getAllAsync();
				idleStatements.set(statement, prepared);
				return rows;
			} catch (error) {
				await prepared.finalizeAsync();
				throw error;
			} finally {
				await evictIdleStatement();
			}
		},
	};
}
