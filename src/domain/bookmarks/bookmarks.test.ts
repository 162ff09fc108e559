import { describe, expect, it } from "vitest";
import { listBookmarks } from "~/database/bookmark-repository";
import { createTestContext } from "~test/factories/context";
import { importVideo } from "~test/factories/imports";
import { addBookmark } from "./bookmarks";

async function storeBookmarks(...bookmarks: { name: string; timeSec: number }[]) {
	const context = await createTestContext();
	const { id: mediaId } = await importVideo(context);
	for (const bookmark of bookmarks) {
		await addBookmark(context, { mediaId, ...bookmark });
	}
	return listBookmarks(context.database, mediaId);
}

describe("addBookmark", () => {
	it("trims the name", async () => {
		expect(await storeBookmarks({ name: "  Finale ", timeSec: 12 })).toMatchObject([
			{ name: "Finale" },
		]);
	});

	it("keeps duplicate names, in order of timeSec", async () => {
		const bookmarks = await storeBookmarks(
			{ name: "Goal", timeSec: 90 },
			{ name: "Goal", timeSec: 12 },
		);

		expect(bookmarks.map(({ timeSec }) => timeSec)).toEqual([12, 90]);
	});

	it.each(["   ", "x".repeat(61)])("rejects the name %j", async (name) => {
		await expect(storeBookmarks({ name, timeSec: 12 })).rejects.toMatchObject({ name: "ZodError" });
	});
});
