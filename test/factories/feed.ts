import { expect, onTestFinished } from "vitest";
import { getMediaEntry } from "~/database/media-entry-repository";
import { type FeedRequest, FeedSession } from "~/domain/feed/feed-session";
import type { FeedSlot } from "~/domain/feed/player-pool";
import type { FakeEngine } from "../fakes/fake-engine";
import { createTestContext, type TestContext } from "./context";
import { addFakeSource, createSourceItem } from "./sources";

/** Stores `clipCount` home videos of 10 minutes. */
export async function createClips(clipCount: number) {
	const context = await createTestContext();
	const items = Array.from({ length: clipCount }, (_, index) => createSourceItem(String(index)));
	const { client, itemsByKey } = await addFakeSource(context, items);
	return { context, client, clipIds: items.map(({ key }) => itemsByKey[key].id) };
}

/** Starts a feed at the first of `clipIds`, in order. Every engine has finished loading. */
export async function startFeed(
	{ context, clipIds }: { context: TestContext; clipIds: string[] },
	overrides: Partial<FeedRequest> = {},
) {
	const session = new FeedSession(
		context,
		{
			firstId: clipIds[0],
			playOrder: "sequential",
			listClipIds: async () => clipIds,
			...overrides,
		},
		(error) => expect.unreachable(String(error)),
	);
	onTestFinished(() => session.stop());

	function getSlot(pageOffset = 0): FeedSlot {
		const { slots, pageIndex } = session.getSnapshot();
		return slots.find((slot) => slot.pageIndex === pageIndex + pageOffset) as FeedSlot;
	}

	async function finishLoading(): Promise<void> {
		const clipSlots = session.getSnapshot().slots.filter(({ page }) => page?.type === "clip");
		await expect
			.poll(() => clipSlots.some(({ player }) => player.getSnapshot().isResolving))
			.toBe(false);
		for (const engine of context.engines) {
			if (engine.getSnapshot().status === "loading") {
				engine.update({ status: "ready", durationSec: 600 });
			}
		}
	}

	await session.start();
	await finishLoading();
	return {
		context,
		clipIds,
		session,
		getSlot,
		finishLoading,
		getEngine: (pageOffset = 0) =>
			getSlot(pageOffset).player.getSnapshot().video?.engine as FakeEngine,
		getLoadedId: (pageOffset = 0) => getSlot(pageOffset).player.getSnapshot().video?.entry.item.id,
		getSavedState: async (mediaId: string) =>
			(await getMediaEntry(context.database, mediaId)).playbackState,
		async swipeBy(pageOffset: 1 | -1): Promise<void> {
			session.showPage(session.getSnapshot().pageIndex + pageOffset);
			await finishLoading();
		},
	};
}
