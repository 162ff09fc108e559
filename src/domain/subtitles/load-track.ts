import { type CueTiming, coversTime } from "~/formats/subtitles/cue";
import { getErrorCode } from "~/models/app-error";
import { createMemoryReader } from "~/services/memory-reader";
import { waitForState } from "~/services/observable-store";
import type { RangeReader } from "~/services/range-reader";
import type { SubtitleRequest, SubtitleTrack } from "~/services/subtitle-provider";
import type { AppContext } from "../app-context";
import { isOnDevice } from "../library/availability";
import type { LoadedVideo } from "../playback/session-state";
import { getSubtitleCachePath, openCachedReader } from "./subtitle-cache";
import { readStorableTrack } from "./subtitle-files";
import { requestSubtitles } from "./subtitle-requests";
import { openTrackContent, type TrackContent } from "./track-content";

/** One excerpt serves this much playback. */
const EXCERPT_INTERVAL_MS = 30_000;
/** Extends an excerpt at both ends, for the largest offset and the time to read the next one. */
const EXCERPT_MARGIN_MS = 15_000;
const EMPTY_EXCERPT: TrackContent = { format: "srt", cues: [] };

interface TrackRequest extends SubtitleRequest {
	track: SubtitleTrack;
	signal: AbortSignal;
}

/** Yields the cues around the position first if the track has to be extracted, then all of them. */
export async function* loadTrack(
	context: AppContext,
	video: LoadedVideo,
	track: SubtitleTrack,
	signal: AbortSignal,
): AsyncIterable<{ content: TrackContent; isComplete: boolean }> {
	const request = { item: video.entry.item, track, signal };
	const cachePath = getSubtitleCachePath(request.item, "track", track);
	if (track.isEmbedded && !(await context.fileStorage.getFile(cachePath))) {
		for await (const content of loadExcerpts(context, video, request)) {
			yield { content, isComplete: false };
		}
	}
	yield { content: await openWholeTrack(context, video, request), isComplete: true };
}

/**
 * Ends as soon as the whole track is affordable. Without an index, a remote track would cost
 * the whole video file, so its excerpts follow the position until `request.signal` aborts.
 */
async function* loadExcerpts(
	context: AppContext,
	{ engine, entry }: LoadedVideo,
	request: TrackRequest,
): AsyncIterable<TrackContent> {
	while (true) {
		const startMs = engine.getSnapshot().positionSec * 1000;
		const interval = { startMs, endMs: startMs + EXCERPT_INTERVAL_MS };
		const excerpt = await requestSubtitles(context, request, async (provider) =>
			provider.readExcerpt?.(request.track, addMargins(interval), request),
		);
		if (!excerpt) {
			return;
		}
		yield await parseExcerpt(excerpt.bytes, request.track);
		if (excerpt.isIndexed || isOnDevice(entry)) {
			return;
		}
		await waitForState(
			engine,
			({ positionSec }) => !coversTime(interval, positionSec * 1000),
			request.signal,
		);
	}
}

function addMargins({ startMs, endMs }: CueTiming): CueTiming {
	return { startMs: Math.max(0, startMs - EXCERPT_MARGIN_MS), endMs: endMs + EXCERPT_MARGIN_MS };
}

async function parseExcerpt(bytes: Uint8Array, { format }: SubtitleTrack): Promise<TrackContent> {
	try {
		return await openTrackContent(createMemoryReader(bytes), format);
	} catch (error) {
		if (getErrorCode(error) === "no_subtitles") {
			return EMPTY_EXCERPT;
		}
		throw error;
	}
}

async function openWholeTrack(
	context: AppContext,
	{ entry }: LoadedVideo,
	request: TrackRequest,
): Promise<TrackContent> {
	const { fileStorage } = context;
	const { item, track } = request;
	const openOriginal = (): Promise<RangeReader> =>
		requestSubtitles(context, request, (provider) => provider.openTrack(track, request));

	if (track.storagePath) {
		return openTrackContent(await fileStorage.openReader(track.storagePath), track.format);
	}
	// A local `.sup` file needs no conversion, so it is read by range where it is.
	if (track.format === "pgs" && !track.isEmbedded && isOnDevice(entry)) {
		return openTrackContent(await openOriginal(), track.format);
	}
	const cachePath = getSubtitleCachePath(item, "track", track);
	const reader = await openCachedReader(context, cachePath, () =>
		readStorableTrack(openOriginal(), track.format),
	);
	try {
		return await openTrackContent(reader, track.format);
	} catch (error) {
		// A server can answer an interrupted extraction with an empty file, so a retry must ask again.
		await fileStorage.deletePath(cachePath);
		throw error;
	}
}
