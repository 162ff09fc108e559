import type { CatalogItem } from "../catalog";
import { type MediaServerState, TICKS_PER_SECOND } from "../server-state";
import {
	listFrameScenes,
	SHEET_SIDE_COUNT,
	THUMB_HEIGHT,
	THUMB_INTERVAL_SEC,
	THUMB_WIDTH,
} from "../time-thumbs";

/** The markers differ from the chapters, so that a test can tell which of them the app used. */
const INTRO_START_SEC = 5;
const INTRO_END_SEC = 55;
const OUTRO_DURATION_SEC = 80;

/** Emby lists its markers among the chapters. */
export function createChapterDtos(
	state: MediaServerState,
	{ longVideo, durationSec = 0 }: CatalogItem,
): object[] {
	if (!longVideo) {
		return [];
	}
	const chapters: object[] = [];
	let startSec = 0;
	for (const chapter of longVideo.chapters) {
		chapters.push({ Name: chapter.title, StartPositionTicks: startSec * TICKS_PER_SECOND });
		startSec += chapter.durationSec;
	}
	if (state.isJellyfin()) {
		return chapters;
	}
	const markers = Object.entries({
		IntroStart: INTRO_START_SEC,
		IntroEnd: INTRO_END_SEC,
		CreditsStart: durationSec - OUTRO_DURATION_SEC,
	});
	return [
		...chapters.map((chapter) => ({ ...chapter, MarkerType: "Chapter" })),
		...markers.map(([type, timeSec]) => ({
			Name: type,
			MarkerType: type,
			StartPositionTicks: timeSec * TICKS_PER_SECOND,
		})),
	];
}

export function createSegmentDtos({ id, longVideo, durationSec = 0 }: CatalogItem): object[] {
	if (!longVideo) {
		return [];
	}
	return [
		{ type: "Recap", startSec: 0, endSec: INTRO_START_SEC },
		{ type: "Intro", startSec: INTRO_START_SEC, endSec: INTRO_END_SEC },
		{ type: "Outro", startSec: durationSec - OUTRO_DURATION_SEC, endSec: durationSec },
	].map(({ type, startSec, endSec }) => ({
		ItemId: id,
		Type: type,
		StartTicks: startSec * TICKS_PER_SECOND,
		EndTicks: endSec * TICKS_PER_SECOND,
	}));
}

export function createTrickplayDto({ id, longVideo }: CatalogItem): object {
	if (!longVideo) {
		return {};
	}
	const resolution = {
		Width: THUMB_WIDTH,
		Height: THUMB_HEIGHT,
		TileWidth: SHEET_SIDE_COUNT,
		TileHeight: SHEET_SIDE_COUNT,
		ThumbnailCount: listFrameScenes(longVideo).length,
		Interval: THUMB_INTERVAL_SEC * 1000,
	};
	return { [id]: { [THUMB_WIDTH]: resolution } };
}
