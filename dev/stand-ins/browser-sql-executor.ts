import { openExpoSqlExecutor } from "~/adapters/expo-sql-executor";
import type { SqlExecutor } from "~/services/sql-executor";

/**
 * The real adapter, set up to make few file calls: the browser build has no WAL, and in
 * a private window each read or write is a round trip to another process.
 */
export async function openBrowserSqlExecutor(fileName: string): Promise<SqlExecutor> {
	const executor = await openExpoSqlExecutor(fileName);
	await executor.executeScript(
		"PRAGMA page_size = 65536; PRAGMA cache_size = 4096; PRAGMA journal_mode = MEMORY",
	);
	return executor;
}
