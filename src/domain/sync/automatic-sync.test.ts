import { describe, expect, it } from "vitest";
import { getSource, updateSource } from "~/database/source-repository";
import type { Source } from "~/models/source";
import { createFolderContext } from "~test/factories/local-folders";
import { createSourceContext, createSourceItem } from "~test/factories/sources";
import { listStoredTitles } from "~test/factories/stored-items";
import { retryUnreachableSources, syncRemoteSources, syncStaleSources } from "./automatic-sync";

/** Returns a context with a remote source whose item "New" has not been synced. */
async function createChangedSource(storedFields: Partial<Source>) {
	const { context, source, client } = await createSourceContext([]);
	await updateSource(context.database, source.id, storedFields);
	client.items.push(createSourceItem("New"));
	return { context, source };
}

describe("syncRemoteSources", () => {
	it.each([
		["ok", false, "unreachable"],
		["auth_failed", false, "auth_failed"],
		["unreachable", true, "ok"],
	] as const)(
		"changes the status %s with isConnected=%s to %s",
		async (status, isConnected, expectedStatus) => {
			const { context, source } = await createChangedSource({ status });
			context.networkMonitor.update({ isConnected });

			await syncRemoteSources(context);

			expect(await getSource(context.database, source.id)).toMatchObject({
				status: expectedStatus,
			});
		},
	);
});

describe("syncStaleSources", () => {
	it.each([
		[{ lastSyncAt: new Date(0) }, ["New"]],
		[{ status: "unreachable" }, ["New"]],
		[{ status: "ok" }, []],
		[{ status: "auth_failed" }, []],
	] as const)("given a remote source with %j, stores %j", async (storedFields, expectedTitles) => {
		const { context } = await createChangedSource(storedFields);

		await syncStaleSources(context);

		expect(await listStoredTitles(context)).toEqual(expectedTitles);
	});

	it("rescans a local folder while the device is offline", async () => {
		const { context, tree } = await createFolderContext([]);
		context.networkMonitor.update({ isConnected: false });
		tree.writeFile("New.mp4");

		await syncStaleSources(context);

		expect(await listStoredTitles(context)).toEqual(["New"]);
	});
});

describe("retryUnreachableSources", () => {
	it("syncs a source that answers again", async () => {
		const { context } = await createChangedSource({ status: "unreachable" });

		await retryUnreachableSources(context);

		expect(await listStoredTitles(context)).toEqual(["New"]);
	});
});
