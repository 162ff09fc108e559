import { QueryObserver } from "@tanstack/react-query";
import { describe, expect, it, vi } from "vitest";
import { insertSource, listSourceSummaries } from "~/database/source-repository";
import { createTestContext } from "~test/factories/context";
import { createQueryClient } from "./query-client";

const SOURCE = { id: "a", type: "link", name: "Links" };

function observeQuery(database, tableName, queryFn) {
	const observer = new QueryObserver(createQueryClient(database, vi.fn()), {
		queryKey: ["test"],
		queryFn,
		meta: { tableNames: [tableName] },
	});
	observer.subscribe(vi.fn());
	return observer;
}

describe("createQueryClient", () => {
	it("refetches a query after a write to its table", async () => {
		const { database } = await createTestContext();
		const observer = observeQuery(database, "sources", () => listSourceSummaries(database));
		await observer.refetch();

		await insertSource(database, SOURCE);

		await expect.poll(() => observer.getCurrentResult().data).toHaveLength(1);
	});

	it("refetches a query whose first fetch was running during the write", async () => {
		const { database } = await createTestContext();
		const write = Promise.withResolvers();
		const observer = observeQuery(database, "sources", async () => {
			const rows = await listSourceSummaries(database);
			await write.promise;
			return rows;
		});

		write.resolve(await insertSource(database, SOURCE));

		await expect.poll(() => observer.getCurrentResult().data).toHaveLength(1);
	});
});
