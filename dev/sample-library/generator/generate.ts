/** Regenerates `dev/public/sample-library`. Needs ffmpeg. */
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { LONG_VIDEOS, SAMPLE_CLIPS, SAMPLE_MOVIES, SAMPLE_SERIES } from "../catalog";
import {
	getClipPath,
	getLongVideoPath,
	getPosterPath,
	getStillPath,
	SAMPLE_DIRECTORY,
} from "../sample-paths";
import { writePoster, writeStill } from "./render-images";
import { writeClip, writeLongVideo } from "./render-videos";
import { SCENES, type SceneName } from "./scenes";

function getOutputPath(urlPath: string): string {
	return join(__dirname, "../../public", urlPath);
}

async function generateSampleLibrary(): Promise<void> {
	const temporaryDirectory = mkdtempSync(join(tmpdir(), "spoolight-samples-"));
	mkdirSync(getOutputPath(SAMPLE_DIRECTORY), { recursive: true });

	for (const scene of Object.keys(SCENES) as SceneName[]) {
		await writeStill(scene, getOutputPath(getStillPath(scene)));
	}
	for (const title of [...SAMPLE_MOVIES, ...SAMPLE_SERIES]) {
		await writePoster(title, getOutputPath(getPosterPath(title.scene)));
	}
	for (const clip of SAMPLE_CLIPS) {
		await writeClip(clip, temporaryDirectory, getOutputPath(getClipPath(clip.scene)));
	}
	for (const video of LONG_VIDEOS) {
		await writeLongVideo(video, temporaryDirectory, getOutputPath(getLongVideoPath(video.name)));
	}
	rmSync(temporaryDirectory, { recursive: true });
}

void generateSampleLibrary();
