import type { SqlExecutor } from "~/services/sql-executor";

/**
 * Applies the `scripts` that the database lacks, each in its own transaction.
 * SQLite's `user_version` is the number of scripts applied.
 */
export async function migrateDatabase(executor: SqlExecutor, scripts: string[]): Promise<void> {
	const [versionRow] = await executor.queryRows("PRAGMA user_version", []);
	let version = Number(versionRow?.[0]);
	if (version > scripts.length) {
		throw new Error(
			`Database user_version=${version} exceeds the supported version ${scripts.length}`,
		);
	}

	// With foreign keys on, a migration that rebuilds a table would cascade its DROP TABLE.
	await executor.executeScript("PRAGMA foreign_keys = OFF");
	for (const script of scripts.slice(version)) {
		version += 1;
		await executor.executeScript("BEGIN");
		try {
			await executor.executeScript(`${script};\nPRAGMA user_version = ${version}; COMMIT`);
		} catch (error) {
			await executor.executeScript("ROLLBACK");
			throw new Error(`Migration to user_version=${version} failed`, { cause: error });
		}
	}
	await executor.executeScript("PRAGMA foreign_keys = ON");
}
