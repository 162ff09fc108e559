/** Derives the stand-in media servers' HLS streams and blurhashes from the sample library. Needs ffmpeg. */
import { execFileSync } from "node:child_process";
import { readdirSync, writeFileSync } from "node:fs";
import { encode } from "blurhash";
import sharp from "sharp";
import { PUBLIC_DIRECTORY } from "../../servers/serve-sample";
import { getPlaylistPath, HLS_VIDEO_NAMES } from "../hls-samples";
import { getLongVideoPath, SAMPLE_DIRECTORY } from "../sample-paths";

const HLS_ARGUMENTS =
	"-map 0:v -map_chapters -1 -c copy -hls_playlist_type vod -hls_segment_type fmp4 -hls_flags single_file".split(
		" ",
	);
const BLURHASH_IMAGE_SIZE = 32;
const BLURHASH_COMPONENT_COUNT = 4;

function writeHlsStreams(): void {
	for (const name of HLS_VIDEO_NAMES) {
		const inputPath = PUBLIC_DIRECTORY + getLongVideoPath(name);
		const outputPath = PUBLIC_DIRECTORY + getPlaylistPath(name);
		execFileSync("ffmpeg", ["-v", "error", "-y", "-i", inputPath, ...HLS_ARGUMENTS, outputPath]);
	}
}

async function writeBlurhashes(): Promise<void> {
	const blurhashByPath: Record<string, string> = {};
	for (const fileName of readdirSync(PUBLIC_DIRECTORY + SAMPLE_DIRECTORY).filter((name) =>
		name.endsWith(".jpg"),
	)) {
		const samplePath = `${SAMPLE_DIRECTORY}/${fileName}`;
		const pixels = await sharp(PUBLIC_DIRECTORY + samplePath)
			.resize(BLURHASH_IMAGE_SIZE, BLURHASH_IMAGE_SIZE, { fit: "fill" })
			.ensureAlpha()
			.raw()
			.toBuffer();
		blurhashByPath[samplePath] = encode(
			new Uint8ClampedArray(pixels),
			BLURHASH_IMAGE_SIZE,
			BLURHASH_IMAGE_SIZE,
			BLURHASH_COMPONENT_COUNT,
			BLURHASH_COMPONENT_COUNT,
		);
	}
	writeFileSync(
		"dev/sample-library/blurhashes.json",
		`${JSON.stringify(blurhashByPath, null, "\t")}\n`,
	);
}

writeHlsStreams();
void writeBlurhashes();
