import { describe, expect, it } from "vitest";
import { getSource } from "~/database/source-repository";
import { syncSource } from "~/domain/sync/sync-source";
import { getSyncState } from "~/domain/sync/sync-state";
import { addMediaServer, PRODUCTS } from "~test/factories/media-servers";
import { listStoredTitles } from "~test/factories/stored-items";

describe.each(PRODUCTS)("a sync in which %s refuses one library", (product) => {
	async function createRefusingServer(libraryName: string) {
		const server = await addMediaServer(product);
		const libraryId = server.state.catalog.getItemByName(libraryName).id;
		server.interceptRequests(({ url }) =>
			new URL(url).searchParams.get("ParentId") === libraryId
				? new Response(null, { status: 401 })
				: undefined,
		);
		return { ...server, libraryId };
	}

	it("reports the refusal for that library only", async () => {
		const { context, source, libraryId } = await createRefusingServer("Movies");

		await syncSource(context, source.id);

		expect(getSyncState(context.syncs, source.id)).toMatchObject({
			errorCode: null,
			skippedEntries: [{ folderKey: libraryId, name: "Movies", reason: "forbidden" }],
		});
	});

	it.each(["Movies", "Shows", "Family"])("keeps the stored videos of %s", async (libraryName) => {
		const { context, source } = await createRefusingServer(libraryName);
		const expectedTitles = await listStoredTitles(context);

		await syncSource(context, source.id);

		expect(await listStoredTitles(context)).toEqual(expectedTitles);
	});

	it("applies a deletion in another library", async () => {
		const { context, source, state } = await createRefusingServer("Movies");
		state.catalog.itemsById.delete(state.catalog.getItemByName("Up early").id);

		await syncSource(context, source.id);

		expect(await listStoredTitles(context)).not.toContain("Up early");
	});

	it("sets auth_failed if the cause is a token that expired during the sync", async () => {
		const { context, source, state, interceptRequests } = await addMediaServer(product);
		interceptRequests(({ url }) => {
			if (url.includes("ParentId=")) {
				state.deviceIdByToken.clear();
			}
		});

		await Promise.allSettled([syncSource(context, source.id)]);

		expect((await getSource(context.database, source.id)).status).toBe("auth_failed");
	});
});
