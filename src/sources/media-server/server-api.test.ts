import { describe, expect, it } from "vitest";
import { createFakeServices } from "~test/fakes/fake-services";
import { ServerApi } from "./server-api";

describe("resolveMediaUrl", () => {
	it.each([
		[
			"server_a",
			"https://host/jellyfin",
			"/videos/1/master.m3u8?ApiKey=T",
			"https://host/jellyfin/videos/1/master.m3u8?ApiKey=T",
		],
		[
			"server_a",
			"https://host",
			"/Videos/1/stream.mp4",
			"https://host/Videos/1/stream.mp4?ApiKey=T",
		],
		[
			"server_b",
			"https://host/emby",
			"/emby/videos/1/original.mkv?Static=true",
			"https://host/emby/videos/1/original.mkv?Static=true&api_key=T",
		],
		["server_b", "https://host/emby", "https://cdn.example/1.mkv", "https://cdn.example/1.mkv"],
	] as const)("on %s at %s resolves %s to %s", (type, baseUrl, target, expectedUrl) => {
		const account = { userId: "user", accessToken: "T" };
		const api = new ServerApi(createFakeServices(), { type, baseUrl, deviceId: "device", account });

		expect(api.resolveMediaUrl(target)).toBe(expectedUrl);
	});
});
