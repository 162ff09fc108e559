import { describe, expect, it } from "vitest";
import { createFolderContext, listItemsOfKind } from "~test/factories/local-folders";
import { renameSource } from "./rename-source";

describe("renameSource", () => {
	it("keeps the id of a series that is named after the source", async () => {
		const { context, source, runSync } = await createFolderContext(["Season 1/01.mkv"]);
		const [{ id }] = await listItemsOfKind(context, "series");

		await renameSource(context, source.id, "For the kids");
		await runSync();

		expect(await listItemsOfKind(context, "series")).toMatchObject([{ id }]);
	});
});
