import { getMediaEntry } from "~/database/media-entry-repository";
import { acknowledgeProgress } from "~/database/progress-sync-repository";
import type { MediaItem } from "~/models/media-item";
import { isVideoLoaded } from "~/services/engine-store";
import type { PlaybackReport, ServerSession } from "~/services/media-stream";
import type { PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";
import type { AppContext } from "../app-context";
import { requestFromSource } from "../sources/source-requests";

const REPORT_INTERVAL_MS = 10_000;

export interface ReportedPlayback {
	item: MediaItem;
	session: ServerSession;
	engine: Pick<PlaybackEngine, "subscribe">;
}

/**
 * Reports to the server when playback starts, every 10 s, and on pause and resume.
 * Returns the function that reports the stop. Playback never waits for a report.
 */
export function reportPlayback(
	context: AppContext,
	{ item, session, engine }: ReportedPlayback,
): () => void {
	const { mediaIdBySession, runExclusive } = context.progressSync;
	let latestSnapshot: PlaybackSnapshot | null = null;
	let reportedAtMs = 0;
	let unsentCount = 0;

	async function enqueueRequest(send: () => Promise<void>): Promise<void> {
		unsentCount += 1;
		// A failed report needs no retry: the saved progress stays `syncPending`.
		await Promise.allSettled([runExclusive(item.sourceId, send)]);
		unsentCount -= 1;
	}

	const unsubscribe = engine.subscribe((snapshot) => {
		if (!isVideoLoaded(snapshot)) {
			return;
		}
		const isDue = unsentCount === 0 && Date.now() - reportedAtMs >= REPORT_INTERVAL_MS;
		if (isDue || snapshot.isPaused !== latestSnapshot?.isPaused) {
			const report = createReport(latestSnapshot ? "progress" : "start", snapshot);
			reportedAtMs = Date.now();
			mediaIdBySession.set(session, item.id);
			void enqueueRequest(() => session.sendReport(report));
		}
		latestSnapshot = snapshot;
	});

	return () => {
		unsubscribe();
		if (latestSnapshot) {
			const report = createReport("stop", latestSnapshot);
			latestSnapshot = null;
			void enqueueRequest(async () => {
				mediaIdBySession.delete(session);
				await session.sendReport(report).finally(() => overwriteServerProgress(context, item));
			});
		}
	};
}

/** A server applies its own thresholds and clock to reports, so the app's state is written last. */
async function overwriteServerProgress(context: AppContext, item: MediaItem): Promise<void> {
	const { playbackState } = await getMediaEntry(context.database, item.id);
	if (playbackState) {
		await requestFromSource(context, item.sourceId, (client) =>
			client.pushProgress?.(item, playbackState),
		);
		await acknowledgeProgress(context.database, playbackState);
	}
}

function createReport(
	event: PlaybackReport["event"],
	{ positionSec, isPaused }: PlaybackSnapshot,
): PlaybackReport {
	return { event, positionSec, isPaused };
}
