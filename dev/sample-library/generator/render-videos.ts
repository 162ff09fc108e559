import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import type { LongVideo, SampleClip } from "../catalog";
import { FONT_PATH, renderScene } from "./render-images";
import { SCENES } from "./scenes";

const CLIP_FRAME_RATE = 24;
/** zoompan moves in whole input pixels, so a larger input gives smoother motion. */
const CLIP_OVERSAMPLING = 5;

function encodeVideo(ffmpegArguments: string[][], outputPath: string): void {
	const encoderArguments = "-c:v libx264 -preset slow -pix_fmt yuv420p -movflags +faststart".split(
		" ",
	);
	execFileSync("ffmpeg", [
		"-v",
		"error",
		"-y",
		...ffmpegArguments.flat(),
		...encoderArguments,
		outputPath,
	]);
}

/** Writes a slow zoom into the clip's scene. */
export async function writeClip(
	clip: SampleClip,
	temporaryDirectory: string,
	outputPath: string,
): Promise<void> {
	const [width, height] = clip.orientation === "portrait" ? [540, 960] : [960, 540];
	const imagePath = join(temporaryDirectory, "clip.png");
	await renderScene(
		SCENES[clip.scene],
		width * CLIP_OVERSAMPLING,
		height * CLIP_OVERSAMPLING,
	).toFile(imagePath);

	const frameCount = clip.durationSec * CLIP_FRAME_RATE;
	const zoom = `zoompan=z=1+0.3*on/${frameCount}:x=(iw-iw/zoom)*0.6:y=(ih-ih/zoom)*0.55:d=${frameCount}:s=${width}x${height}:fps=${CLIP_FRAME_RATE}`;
	encodeVideo(
		[
			["-i", imagePath],
			["-vf", zoom],
			["-crf", "28"],
			["-g", "96"],
		],
		outputPath,
	);
}

/** Writes a video at one frame per second, with chapters and a timecode. */
export async function writeLongVideo(
	{ chapters }: LongVideo,
	temporaryDirectory: string,
	outputPath: string,
): Promise<void> {
	const playlistLines: string[] = [];
	const metadataLines = [";FFMETADATA1"];
	let elapsedSec = 0;
	for (const { title, durationSec, scenes } of chapters) {
		metadataLines.push(
			"[CHAPTER]",
			"TIMEBASE=1/1",
			`START=${elapsedSec}`,
			`END=${elapsedSec + durationSec}`,
			`title=${title}`,
		);
		elapsedSec += durationSec;
		for (const scene of scenes) {
			await renderScene(SCENES[scene], 854, 480).toFile(join(temporaryDirectory, `${scene}.png`));
			playlistLines.push(`file ${scene}.png`, `duration ${durationSec / scenes.length}`);
		}
	}
	const playlistPath = join(temporaryDirectory, "playlist.txt");
	const metadataPath = join(temporaryDirectory, "metadata.txt");
	// The concat demuxer applies the last duration only if another file follows it.
	writeFileSync(playlistPath, [...playlistLines, playlistLines.at(-2)].join("\n"));
	writeFileSync(metadataPath, metadataLines.join("\n"));

	const timecode = String.raw`drawtext=fontfile=${FONT_PATH}:text='%{pts\:gmtime\:0\:%T}':fontsize=15:fontcolor=white@0.8:x=w-84:y=h-28`;
	encodeVideo(
		[
			["-f", "concat", "-i", playlistPath],
			["-i", metadataPath, "-map_chapters", "1"],
			["-vf", `format=yuv420p,fps=1,${timecode}`],
			["-t", String(elapsedSec)],
			["-crf", "38"],
			["-g", "90"],
		],
		outputPath,
	);
}
