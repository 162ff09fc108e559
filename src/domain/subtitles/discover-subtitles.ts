import { getSettings } from "~/database/settings-repository";
import { findSubtitlePrefs, findTrackChoices } from "~/database/subtitle-repository";
import { isVideoLoaded } from "~/services/engine-store";
import { waitForState } from "~/services/observable-store";
import {
	EMPTY_SUBTITLE_LISTING,
	type SubtitleListing,
	type SubtitleRequest,
	type SubtitleTrack,
} from "~/services/subtitle-provider";
import type { AppContext } from "../app-context";
import type { LoadedVideo } from "../playback/session-state";
import { listAddedTracks } from "./added-tracks";
import { appendNativeTracks } from "./native-tracks";
import { listSubtitles } from "./subtitle-requests";
import { selectInitialTracks, type TrackRole } from "./track-selection";

interface ListingResult extends SubtitleListing {
	listingError: unknown;
}

interface DiscoveredSubtitles extends ListingResult {
	offsetMs: number;
	selection: Record<TrackRole, SubtitleTrack | null>;
}

/** Lists every track of `video` once it has loaded, so that the requests do not delay its start. */
export async function discoverSubtitles(
	context: AppContext,
	video: LoadedVideo,
	signal: AbortSignal,
): Promise<DiscoveredSubtitles> {
	const { database } = context;
	const { entry, engine, stream } = video;
	await waitForState(engine, isVideoLoaded, signal);
	const versionId = stream.session?.versionId;
	const listing = await attemptListing(context, { item: entry.item, versionId, signal });
	// These reads come last, so that they include what the user changed during a slow listing.
	const [addedTracks, prefs, choices, settings] = await Promise.all([
		listAddedTracks(context, entry.item),
		findSubtitlePrefs(database, entry.item.id),
		findTrackChoices(database, entry.item),
		getSettings(database),
	]);
	signal.throwIfAborted();

	const tracks = [...addedTracks, ...listing.tracks];
	const selection = selectInitialTracks(
		appendNativeTracks(tracks, engine.getSnapshot().subtitleTracks, video),
		{
			choices,
			subtitleLanguage: settings.preferredSubtitleLanguage,
			audioLanguage: getAudioLanguage(video),
		},
	);
	return { ...listing, tracks, offsetMs: prefs?.offsetMs ?? 0, selection };
}

/** A failure is returned, because the added files stay available without the source. */
async function attemptListing(
	context: AppContext,
	request: SubtitleRequest,
): Promise<ListingResult> {
	try {
		return { ...(await listSubtitles(context, request)), listingError: null };
	} catch (listingError) {
		return { ...EMPTY_SUBTITLE_LISTING, listingError };
	}
}

function getAudioLanguage({ engine, stream }: LoadedVideo): string | null {
	const { audioTracks, audioTrackId } = stream.session ?? engine.getSnapshot();
	return (audioTracks.find(({ id }) => id === audioTrackId) ?? audioTracks[0])?.language ?? null;
}
