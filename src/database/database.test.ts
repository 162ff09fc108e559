import { describe, expect, it, vi } from "vitest";
import { getErrorCode } from "~/models/app-error";
import { createNodeSqlExecutor } from "~test/fakes/node-sql-executor";
import { insertChannel } from "./channel-repository";
import { openDatabase } from "./database";
import { favourites } from "./schema/library";
import { insertSource, listSourceSummaries } from "./source-repository";

describe("openDatabase", () => {
	it("enforces foreign keys", async () => {
		const database = await openDatabase(createNodeSqlExecutor());

		const insertion = database
			.insert(favourites)
			.values({ mediaId: "missing", createdAt: new Date() });

		await expect(insertion).rejects.toMatchObject({
			cause: { message: "FOREIGN KEY constraint failed" },
		});
	});

	it("keeps a concurrent write when a transaction rolls back", async () => {
		const database = await openDatabase(createNodeSqlExecutor());

		await Promise.allSettled([
			database.runTransaction(async (transaction) => {
				await insertSource(transaction, { id: "inside", type: "link", name: "A" });
				throw new Error("rollback");
			}),
			insertSource(database, { id: "outside", type: "link", name: "B" }),
		]);

		expect(await listSourceSummaries(database)).toMatchObject([{ id: "outside" }]);
	});

	it("reports SQLITE_FULL in a transaction as not_enough_space", async () => {
		const executor = createNodeSqlExecutor();
		const database = await openDatabase(executor);
		// SQLite raises a limit below the current size to that size.
		await executor.executeScript("PRAGMA max_page_count = 1");

		const insertion = database.runTransaction((transaction) =>
			insertChannel(transaction, { id: "a", name: "A".repeat(1_000_000) }),
		);

		expect(await insertion.catch(getErrorCode)).toBe("not_enough_space");
	});

	it("reports the table of a write to its listeners", async () => {
		const database = await openDatabase(createNodeSqlExecutor());
		const listener = vi.fn();
		database.subscribeToWrites(listener);

		await insertSource(database, { id: "a", type: "link", name: "A" });

		expect(listener.mock.calls).toEqual([[{ tableName: "sources", isDeletion: false }]]);
	});
});
