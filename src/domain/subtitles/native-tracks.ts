/** The subtitle tracks that the playback engine draws itself. */

import { isVideoLoaded } from "~/services/engine-store";
import type { ObservableStore } from "~/services/observable-store";
import type { MediaTrack, PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";
import type { SubtitleTrack } from "~/services/subtitle-provider";
import type { LoadedVideo } from "../playback/session-state";
import { findMatchingTrack } from "../playback/track-matching";
import type { SubtitleNotice, SubtitleState } from "./subtitle-state";

const ID_PREFIX = "engine:";

/**
 * Returns `tracks` and the engine's tracks that the app's own readers did not find, as in an AVI
 * file, an HLS link or a VobSub sidecar. An engine lists those after the embedded ones.
 */
export function appendNativeTracks(
	tracks: SubtitleTrack[],
	nativeTracks: MediaTrack[],
	{ stream }: LoadedVideo,
): SubtitleTrack[] {
	// A server lists every track of its file.
	if (stream.session) {
		return tracks;
	}
	const embeddedCount = tracks.filter(({ isEmbedded }) => isEmbedded).length;
	return [...tracks, ...nativeTracks.slice(embeddedCount).map(convertNativeTrack)];
}

export function findNativeTrack(
	track: SubtitleTrack,
	tracks: SubtitleTrack[],
	nativeTracks: MediaTrack[],
): MediaTrack | undefined {
	const embeddedIds = tracks.filter(({ isEmbedded }) => isEmbedded).map(({ id }) => id);
	// The system players omit the tracks that they cannot decode, which shifts the indexes.
	const hasSameIndexes = track.isEmbedded && nativeTracks.length >= embeddedIds.length;
	if (hasSameIndexes) {
		return nativeTracks[embeddedIds.indexOf(track.id)];
	}
	return track.renderer === "engine"
		? nativeTracks.find(({ id }) => ID_PREFIX + id === track.id)
		: findMatchingTrack(nativeTracks, track);
}

/**
 * Has the engine draw the primary track whenever the overlay cannot, and calls `onNotice` if the
 * engine lacks that track. Returns the function that stops this.
 */
export function synchronizeNativeTrack(
	engine: PlaybackEngine,
	store: ObservableStore<SubtitleState>,
	onNotice: (notice: SubtitleNotice) => void,
): () => void {
	let reportedTrack: SubtitleTrack | undefined;

	function updateEngine(): void {
		const snapshot = engine.getSnapshot();
		const { primary, tracks } = store.getSnapshot();
		if (!isVideoLoaded(snapshot)) {
			return;
		}
		const limitation = primary && getOverlayLimitation(primary.track, snapshot);
		const track = limitation ? primary.track : undefined;
		const nativeId = (track && findNativeTrack(track, tracks, snapshot.subtitleTracks)?.id) ?? null;
		if (limitation && nativeId === null && track !== reportedTrack) {
			onNotice(limitation);
		}
		reportedTrack = track;
		if (nativeId !== snapshot.subtitleTrackId) {
			engine.selectSubtitleTrack(nativeId);
		}
	}

	const unsubscribeEngine = engine.subscribe(updateEngine);
	const unsubscribeStore = store.subscribe(updateEngine);
	return () => {
		unsubscribeEngine();
		unsubscribeStore();
	};
}

/** Returns why the overlay cannot show `track`, or null if it can or the server burns it in. */
function getOverlayLimitation(
	{ renderer }: SubtitleTrack,
	{ isInPictureInPicture, isPlayingExternally }: PlaybackSnapshot,
): SubtitleNotice | null {
	if (renderer !== "app") {
		return renderer === "engine" ? { kind: "needsCompatPlayer" } : null;
	}
	if (isPlayingExternally) {
		return { kind: "notOnExternalScreen" };
	}
	return isInPictureInPicture ? { kind: "notInPictureInPicture" } : null;
}

function convertNativeTrack({ id, language, title }: MediaTrack): SubtitleTrack {
	return {
		id: ID_PREFIX + id,
		revision: "",
		fileName: null,
		isEmbedded: false,
		renderer: "engine",
		format: null,
		language,
		title,
		isForced: false,
		isDefault: false,
	};
}
