import { AppError } from "~/models/app-error";
import { DELIVERIES, type Delivery, type MediaStream } from "~/services/media-stream";
import type { AppContext } from "../app-context";
import { isOnDevice } from "../library/availability";
import { requestFromSource } from "../sources/source-requests";
import type { LoadedVideo } from "./session-state";

/** Returns the next more compatible delivery, if a server delivers `stream` and has one. */
export function getFallbackDelivery({ session }: MediaStream): Delivery | undefined {
	return session && DELIVERIES[DELIVERIES.indexOf(session.delivery) + 1];
}

/**
 * Rejects if the source explains an engine failure: a lost connection, sign-in, folder grant or file.
 * Engines report no cause, so this takes separate requests.
 */
export async function checkSourceAccess(
	context: AppContext,
	{ entry, stream }: LoadedVideo,
): Promise<void> {
	if (entry.downloadState === "done") {
		return;
	}
	await requestFromSource(context, entry.source.id, async (client) => {
		await client.testConnection();
		// A server's stream that fails leads to the next delivery, whatever its HTTP status.
		if (!stream.session && /^https?:/.test(stream.url)) {
			await context.httpClient.sendRequest({
				url: stream.url,
				headers: { ...stream.headers, Range: "bytes=0-0" },
				maxBodyBytes: 1,
				allowsTruncation: true,
			});
		}
	});
}

/** Returns the cause of an engine failure that `checkSourceAccess` did not explain. */
export function createEngineError({ entry, engine, engineKind }: LoadedVideo): AppError {
	const wasStreaming = engine.getSnapshot().hasFirstFrame && !isOnDevice(entry);
	return new AppError(
		wasStreaming ? "playback_interrupted" : "unsupported_format",
		`engineKind=${engineKind} reported status=failed for mediaId=${entry.item.id}`,
	);
}
