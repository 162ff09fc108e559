import { describe, expect, it } from "vitest";
import { createSrt, createSubtitledMatroska } from "~test/factories/subtitle-files";
import { playFromFolder } from "~test/factories/subtitle-tracks";
import type { LoadedVideo } from "../playback/session-state";
import { appendNativeTracks } from "./native-tracks";

const subtitleTracks = [{ id: "native", language: "en", title: null }];

describe.each([
	{ field: "isInPictureInPicture", expectedKind: "notInPictureInPicture" },
	{ field: "isPlayingExternally", expectedKind: "notOnExternalScreen" },
])("when $field", ({ field, expectedKind }) => {
	it("is set, the engine draws the matching track", async () => {
		const { engine } = await playFromFolder({ "a.mkv": createSubtitledMatroska() });

		engine.update({ subtitleTracks, [field]: true });

		expect(engine.getSnapshot().subtitleTrackId).toBe("native");
	});

	it("is cleared, the engine stops drawing the track", async () => {
		const { engine } = await playFromFolder({ "a.mkv": createSubtitledMatroska() });
		engine.update({ subtitleTracks, [field]: true });

		engine.update({ [field]: false });

		expect(engine.getSnapshot().subtitleTrackId).toBeNull();
	});

	it("is set, a track that the engine lacks gets one notice", async () => {
		const { engine, notices } = await playFromFolder({ "a.mkv": "", "a.srt": createSrt("One") });

		engine.update({ [field]: true });
		engine.update({ positionSec: 1 });

		expect(notices).toEqual([{ kind: expectedKind }]);
	});
});

describe("a track that the app cannot read", () => {
	it("switches a local file to the compatibility engine, which draws it", async () => {
		const files = { "a.mkv": createSubtitledMatroska("S_VOBSUB") };
		const { context, subtitles, tracks } = await playFromFolder(files);

		subtitles.selectTrack("primary", tracks[0]);
		await expect.poll(() => context.engines[1]?.kind).toBe("compat");
		context.engines[1].update({ status: "ready", subtitleTracks });

		expect(context.engines[1].getSnapshot().subtitleTrackId).toBe("native");
	});

	it("can be chosen from the engine's list if the container is unknown", async () => {
		const { engine, session, subtitles, tracks } = await playFromFolder({ "a.avi": "RIFF" });
		engine.update({ subtitleTracks });
		const video = session.getSnapshot().video as LoadedVideo;

		subtitles.selectTrack("primary", appendNativeTracks(tracks, subtitleTracks, video)[0]);

		expect(engine.getSnapshot().subtitleTrackId).toBe("native");
	});
});
