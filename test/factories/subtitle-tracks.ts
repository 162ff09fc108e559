import { assert, expect } from "vitest";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import type { TrackRole } from "~/domain/subtitles/track-selection";
import type { SubtitleTrack } from "~/services/subtitle-provider";
import type { TestContext } from "./context";
import { createFolderContext } from "./local-folders";
import { startSession } from "./playback";
import { listStoredVideos } from "./stored-items";

/** Starts a session and waits until it has listed the video's tracks. */
export async function startSubtitledSession(context: TestContext, mediaId: string) {
	const playback = await startSession(context, { mediaId });
	const { subtitles } = playback.session;
	await expect.poll(() => subtitles.getSnapshot().isListing).toBe(false);
	return { ...playback, subtitles, tracks: subtitles.getSnapshot().tracks };
}

/** Plays the video among `files`, the contents by path of a local folder, that is listed first. */
export async function playFromFolder(files: Record<string, string | Uint8Array>) {
	const folder = await createFolderContext(files);
	const videos = await listStoredVideos(folder.context);
	const [item] = videos.filter(({ path }) => path === Object.keys(files)[0]);
	return { ...folder, item, ...(await startSubtitledSession(folder.context, item.id)) };
}

/** Waits until the track of `role` has loaded in full, and returns the text of its cues. */
export async function waitForCueTexts(
	{ subtitles }: PlaybackSession,
	role: TrackRole = "primary",
): Promise<string[]> {
	await expect.poll(() => subtitles.getSnapshot()[role]?.isComplete).toBe(true);
	const content = subtitles.getSnapshot()[role]?.content;
	assert(content && content.format !== "pgs");
	return content.cues.map(({ text }) => text);
}

export function createSubtitleTrack(id: string, overrides: Partial<SubtitleTrack>): SubtitleTrack {
	return {
		id,
		revision: "",
		fileName: null,
		isEmbedded: false,
		renderer: "app",
		format: "srt",
		language: null,
		title: null,
		isForced: false,
		isDefault: false,
		...overrides,
	};
}
