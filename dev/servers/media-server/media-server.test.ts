import { describe, expect, it } from "vitest";
import type { Product } from "./catalog";
import { createMediaServer } from "./media-server";

function createSignedInServer(product: Product, version?: string) {
	const server = createMediaServer(product, version);
	server.state.deviceIdByToken.set("token", "device");
	return server;
}

function createJsonPost(body: object): RequestInit {
	return {
		method: "POST",
		headers: { "Content-Type": "application/json" },
		body: JSON.stringify(body),
	};
}

describe("the stand-in media servers", () => {
	it.each([
		["10.10.7", 200],
		["12.4.0", 401],
	])("Jellyfin %s answers legacy authentication with %i", async (version, expectedStatus) => {
		const { app } = createSignedInServer("jellyfin", version);

		const response = await app.request("/UserViews?api_key=token");

		expect(response.status).toBe(expectedStatus);
	});

	it.each([
		["Signal Failure", 45, { positionSec: 0, isPlayed: false }],
		["Signal Failure", 990, { positionSec: 0, isPlayed: true }],
		["Race day", 6, { positionSec: 0, isPlayed: true }],
	])("Jellyfin rewrites a stop of %j at %i s", async (name, positionSec, expectedData) => {
		const { app, state } = createSignedInServer("jellyfin");
		const item = state.catalog.getItemByName(name);

		await app.request(
			"/Sessions/Playing/Stopped?ApiKey=token",
			createJsonPost({ ItemId: item.id, PositionTicks: positionSec * 1e7 }),
		);

		expect(state.getUserData(item)).toMatchObject(expectedData);
	});

	it("Emby rejects a report without PlaySessionId", async () => {
		const { app, state } = createSignedInServer("emby");
		const item = state.catalog.getItemByName("Departure");

		const response = await app.request(
			"/emby/Sessions/Playing?api_key=token",
			createJsonPost({ ItemId: item.id }),
		);

		expect(response.status).toBe(400);
	});
});
