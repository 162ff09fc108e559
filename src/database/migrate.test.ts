import { describe, expect, it } from "vitest";
import { createNodeSqlExecutor } from "~test/fakes/node-sql-executor";
import { migrateDatabase } from "./migrate";

const CREATE_NOTES = "CREATE TABLE notes (body text); INSERT INTO notes VALUES ('first')";

describe("migrateDatabase", () => {
	it("applies only the scripts that the database lacks", async () => {
		const executor = createNodeSqlExecutor();
		await migrateDatabase(executor, [CREATE_NOTES]);

		await migrateDatabase(executor, [CREATE_NOTES, "INSERT INTO notes VALUES ('second')"]);

		expect(await executor.queryRows("SELECT body FROM notes", [])).toEqual([["first"], ["second"]]);
	});

	it("keeps the stored rows when a script fails", async () => {
		const executor = createNodeSqlExecutor();

		const migration = migrateDatabase(executor, [CREATE_NOTES, "DELETE FROM notes; INVALID"]);

		await expect(migration).rejects.toThrow("user_version=2");
		expect(await executor.queryRows("SELECT body FROM notes", [])).toEqual([["first"]]);
	});

	it("rejects a database from a later release", async () => {
		const executor = createNodeSqlExecutor();
		await migrateDatabase(executor, [CREATE_NOTES]);

		await expect(migrateDatabase(executor, [])).rejects.toThrow("exceeds the supported version");
	});
});
