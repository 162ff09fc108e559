import { describe, expect, it } from "vitest";
import { getSource } from "~/database/source-repository";
import type { Product } from "~dev/servers/media-server/catalog";
import { addMediaServer, PRODUCTS, signIn } from "~test/factories/media-servers";
import { startSession } from "~test/factories/playback";

const TITLE = "The Keeper";

/** Plays a movie to 25:00, where its token expires and its stream fails. */
async function playUntilExpiry(product: Product) {
	const server = await addMediaServer(product);
	const { item } = await server.getEntry(TITLE);
	const { session, engine } = await startSession(server.context, { mediaId: item.id });
	engine.update({ positionSec: 1500, durationSec: 6000, hasFirstFrame: true });
	await expect.poll(() => server.state.activePlaybacks.size).toBe(1);
	server.state.deviceIdByToken.clear();
	engine.update({ status: "failed" });
	await expect.poll(() => session.getSnapshot().error).not.toBeNull();

	async function signInAgain(): Promise<void> {
		const source = await getSource(server.context.database, server.source.id);
		await signIn({ ...server, values: { ...server.values, source } });
	}
	return { ...server, session, engine, signInAgain };
}

describe.each(PRODUCTS)("a token of %s that expires during playback", (product) => {
	it("fails the session with auth_failed", async () => {
		const { session } = await playUntilExpiry(product);

		expect(session.getSnapshot().error).toMatchObject({ code: "auth_failed" });
	});

	it("sets the source's status", async () => {
		const { getEntry } = await playUntilExpiry(product);

		expect((await getEntry(TITLE)).source.status).toBe("auth_failed");
	});

	it("leaves the position saved while the Player is still open", async () => {
		const { getEntry } = await playUntilExpiry(product);

		expect((await getEntry(TITLE)).playbackState).toMatchObject({
			positionSec: 1500,
			syncPending: true,
		});
	});

	it("lets a retry continue at the position after a new sign-in", async () => {
		const { session, engine, signInAgain } = await playUntilExpiry(product);
		await signInAgain();

		await session.retry();

		expect(engine.loadRequests.at(-1)).toMatchObject({ startPositionSec: 1500 });
	});

	it("lets the position reach the server after a new sign-in", async () => {
		const { session, state, signInAgain } = await playUntilExpiry(product);
		session.close();

		await signInAgain();

		expect(state.getUserData(state.catalog.getItemByName(TITLE)).positionSec).toBe(1500);
	});
});
