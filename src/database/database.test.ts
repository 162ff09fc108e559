import { describe, expect, it, vi } from "vitest";
import { createNodeSqlExecutor } from "~test/fakes/node-sql-executor";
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

	it("reports the table of a write to its listeners", async () => {
		const database = await openDatabase(createNodeSqlExecutor());
		const listener = vi.fn();
		database.subscribeToWrites(listener);

		await insertSource(database, { id: "a", type: "link", name: "A" });

		expect(listener.mock.calls).toEqual([[{ tableName: "sources", isDeletion: false }]]);
	});
});
