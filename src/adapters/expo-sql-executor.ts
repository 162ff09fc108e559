import { openDatabaseAsync } from "expo-sqlite";
import type { SqlExecutor, SqlValue } from "~/services/sql-executor";

export async function openExpoSqlExecutor(fileName: string): Promise<SqlExecutor> {
	const connection = await openDatabaseAsync(fileName);
	return {
		executeScript: (script) => connection.execAsync(script),
		async queryRows(statement, parameters) {
			const prepared = await connection.prepareAsync(statement);
			try {
				const result =
					await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
				return await result.getAllAsync();
			} finally {
				await prepared.finalizeAsync();
			}
		},
	};
}
