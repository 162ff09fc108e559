import { readdirSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { AV_PLAYER_PROFILE, EXO_PLAYER_PROFILE } from "~/adapters/playback/player-profiles";
import { connectByQuickConnect } from "~/domain/connections/connect-by-quick-connect";
import { syncSource } from "~/domain/sync/sync-source";
import { DELIVERIES } from "~/services/media-stream";
import { approveQuickConnect } from "~dev/servers/media-server/routes/quick-connect-routes";
import { type MountedServer, mountMediaServer, signIn } from "../factories/media-servers";
import { getDataPath } from "./data-directory";
import { type Exchange, OpenApiContract } from "./openapi-contract";

type SignedInServer = Awaited<ReturnType<typeof signIn>>;

const DOCUMENT_SUFFIX = ".openapi.json";

const UNDOCUMENTED_USES: Record<string, string[]> = {
	// The client reads the 404 as "no markers".
	"jellyfin-10.9.11": ["GET /MediaSegments/{id}: undeclared route"],
	// The server still has this route.
	"jellyfin-12.4.0": ["DELETE /Videos/ActiveEncodings: undeclared route"],
	// The server reads these parameters.
	"emby-4.10.2.0": [
		"GET /Users/{UserId}/Items: undeclared parameter CollapseBoxSetItems",
		"GET /Videos/{Id}/stream.{Container}: undeclared parameter MediaSourceId",
		"GET /Videos/{Id}/stream.{Container}: undeclared parameter PlaySessionId",
	],
};

async function readJson(message: Request | Response): Promise<unknown> {
	const isJson = message.headers.get("Content-Type")?.startsWith("application/json");
	return isJson ? message.clone().json() : undefined;
}

function recordExchanges({ app, interceptRequests }: MountedServer): Exchange[] {
	const exchanges: Exchange[] = [];
	interceptRequests(async (request) => {
		const { pathname, searchParams: query } = new URL(request.url);
		// A token in the query is a security scheme, and not a parameter of the operation.
		query.delete("ApiKey");
		query.delete("api_key");
		const requestBody = await readJson(request);
		const response = await app.fetch(request);
		exchanges.push({
			method: request.method,
			path: pathname.replace(/^\/emby/, ""),
			query,
			requestBody,
			status: response.status,
			responseBody: await readJson(response),
		});
		return response;
	});
	return exchanges;
}

async function runLibraryRequests({
	context,
	state,
	source,
	client,
	getEntry,
}: SignedInServer): Promise<void> {
	state.catalog.getItemByName("Low Tide").etag += 1;
	await syncSource(context, source.id);
	const { item } = await getEntry("Low Tide");
	await client.readArtwork?.(item.posterPath ?? "");
	await client.getTimeline?.(item);
	const thumbs = await client.getTimeThumbs?.(item);
	await thumbs?.readSheet(0);
}

async function runPlaybackRequests({ context, client, getEntry }: SignedInServer): Promise<void> {
	const { item } = await getEntry("Low Tide");
	for (const playerProfile of [AV_PLAYER_PROFILE, EXO_PLAYER_PROFILE]) {
		context.deviceInfo.playerProfile = playerProfile;
		for (const bestDelivery of DELIVERIES) {
			const { url, session } = await client.getStreamUrl(item, { bestDelivery, audioTrackId: "1" });
			// The URL of a conversion is the server's own.
			if (bestDelivery === "original") {
				await context.httpClient.sendRequest({ url });
			}
			for (const event of ["start", "progress", "stop"] as const) {
				await session?.sendReport({
					event,
					positionSec: 123.456789123,
					isPaused: event === "progress",
				});
			}
		}
	}
}

async function runSubtitleRequests({ client, getEntry }: SignedInServer): Promise<void> {
	const { item } = await getEntry("Low Tide");
	const { subtitles = expect.unreachable("client.subtitles is undefined") } = client;
	const { tracks, fonts } = await subtitles.listSubtitles({ item });
	await subtitles.readFont(fonts[0], { item });
	for (const track of tracks) {
		await (track.renderer === "app"
			? subtitles.openTrack(track, { item })
			: client.getStreamUrl(item, { burnedSubtitleId: track.id }));
	}
}

async function runProgressRequests({ state, client, getEntry }: SignedInServer): Promise<void> {
	const { item } = await getEntry("Departure");
	await client.getProgress?.(item);
	state.activePlaybacks.set(item.sourceId, item.remoteId ?? "");
	await client.stopStalePlayback?.();
	for (const canWriteUserData of [true, false]) {
		state.policy.canWriteUserData = canWriteUserData;
		for (const [positionSec, completed] of [
			[600, false],
			[0, true],
			[0, false],
		] as const) {
			await client.pushProgress?.(item, { positionSec, completed, lastPlayedAt: new Date() });
		}
	}
}

async function runAccountRequests({
	context,
	state,
	values,
	client,
}: SignedInServer): Promise<void> {
	await client.testConnection();
	await client.revokeAccess?.();
	if (state.isJellyfin()) {
		await connectByQuickConnect(context, {
			address: values.address,
			signal: new AbortController().signal,
			onCode: (code) => approveQuickConnect(state, code),
		});
	}
}

describe("the client and the stand-in", () => {
	const documentNames = readdirSync(getDataPath("contracts"))
		.filter((fileName) => fileName.endsWith(DOCUMENT_SUFFIX))
		.map((fileName) => fileName.slice(0, -DOCUMENT_SUFFIX.length));

	it.each(documentNames)("conform to %s", async (documentName) => {
		const [product, version] = documentName.split("-");
		const contract = new OpenApiContract(getDataPath("contracts", documentName + DOCUMENT_SUFFIX));
		const mountedServer = await mountMediaServer(product === "emby" ? "emby" : "jellyfin", version);
		const exchanges = recordExchanges(mountedServer);

		const server = await signIn(mountedServer);
		for (const runRequests of [
			runLibraryRequests,
			runPlaybackRequests,
			runSubtitleRequests,
			runProgressRequests,
			runAccountRequests,
		]) {
			await runRequests(server);
		}

		const violations = new Set(exchanges.flatMap((exchange) => contract.listViolations(exchange)));
		expect([...violations]).toEqual(UNDOCUMENTED_USES[documentName] ?? []);
	});

	it.each(documentNames)("would fail %s with a misspelled field", (documentName) => {
		const contract = new OpenApiContract(getDataPath("contracts", documentName + DOCUMENT_SUFFIX));

		const violations = contract.listViolations({
			method: "POST",
			path: "/Sessions/Playing",
			query: new URLSearchParams(),
			requestBody: { PositionTick: 1 },
			status: 204,
			responseBody: undefined,
		});

		expect(violations).toEqual([expect.stringContaining("PositionTick")]);
	});
});
