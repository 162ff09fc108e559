import { describe, expect, it } from "vitest";
import { readContainer } from "~/formats/containers/read-container";
import { createMemoryReader } from "~/services/memory-reader";
import { extractCues } from "~test/factories/embedded-subtitles";
import { readDataFile } from "./data-directory";

const TRACK_TYPES = ["video", "audio", "subtitle"];
const TEXT_CODECS = ["ass", "mov_text", "subrip"];

/** What ffprobe reports for one file. */
interface Probe {
	durationMs: number | null;
	chapters: { startMs: number; title: string }[];
	streams: {
		type: string;
		codec?: string;
		language?: string;
		width?: number;
		height?: number;
		fileName?: string;
		packetCount?: number;
	}[];
}

const probes = Object.entries<Probe>(
	JSON.parse(readDataFile("corpus/containers", "expected.json").toString()),
);

describe.each(probes.filter(([fileName]) => !fileName.endsWith(".avi")))(
	"%s",
	(fileName, probe) => {
		const bytes = readDataFile("corpus/containers", fileName);
		const reader = createMemoryReader(bytes);

		it("has ffprobe's duration and chapters", async () => {
			const { durationMs, chapters } = probe;

			expect(await readContainer(reader)).toMatchObject({ durationMs, chapters });
		});

		it("has ffprobe's tracks", async () => {
			const tracks = probe.streams
				.filter(({ type }) => TRACK_TYPES.includes(type))
				.map(({ type, codec, language = "und", width, height }) => ({
					type,
					codec,
					language: language === "und" ? null : language,
					...(type === "video" && { width, height }),
				}));

			expect(await readContainer(reader)).toMatchObject({ tracks });
		});

		it("has ffprobe's attachments", async () => {
			const attachments = probe.streams
				.filter(({ type }) => type === "attachment")
				.map((stream) => ({ fileName: stream.fileName }));

			expect(await readContainer(reader)).toMatchObject({ attachments });
		});
	},
);

describe("embedded text subtitles", () => {
	const textTracks = probes.flatMap(([fileName, { streams }]) =>
		streams
			.map(({ codec = "", packetCount }, trackIndex) => ({
				fileName,
				trackIndex,
				codec,
				packetCount,
			}))
			.filter(({ codec }) => TEXT_CODECS.includes(codec)),
	);

	it.each(textTracks)("has a cue per packet in $fileName, track $trackIndex", async (track) => {
		const bytes = readDataFile("corpus/containers", track.fileName);
		const info = await readContainer(createMemoryReader(bytes));

		const cues = await extractCues(bytes, info?.tracks[track.trackIndex]?.id ?? 0);

		// In MP4, an empty packet fills the gap before a cue.
		const gaps = cues.filter(({ startMs }, index) => startMs > (cues[index - 1]?.endMs ?? 0));
		expect(cues.length + (track.codec === "mov_text" ? gaps.length : 0)).toBe(track.packetCount);
	});
});

describe("other containers", () => {
	it.each(probes.filter(([fileName]) => fileName.endsWith(".avi")))(
		"returns null for %s",
		async (fileName) => {
			expect(
				await readContainer(createMemoryReader(readDataFile("corpus/containers", fileName))),
			).toBeNull();
		},
	);
});
