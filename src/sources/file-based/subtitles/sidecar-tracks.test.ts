import { describe, expect, it } from "vitest";
import { MemoryFileTree } from "~test/fakes/memory-file-tree";
import { listSidecarTracks } from "./sidecar-tracks";

function createTree(paths: string[]): MemoryFileTree {
	const tree = new MemoryFileTree();
	for (const path of paths) {
		tree.writeFile(path);
	}
	return tree;
}

async function listTrackPaths(tree: MemoryFileTree, videoPath = "a.mkv"): Promise<string[]> {
	return (await listSidecarTracks(tree, videoPath)).map(({ id }) => id);
}

describe("listSidecarTracks", () => {
	it.each([
		{
			rule: "offers the files named after the video, also in Subs",
			paths: ["a.en.srt", "Subs/a.ja.ass", "ab.srt"],
			expected: ["a.en.srt", "Subs/a.ja.ass"],
		},
		{
			rule: "accepts every subtitle extension in any case",
			paths: ["A.SRT", "a.vtt", "a.ssa", "a.sup", "a.nfo"],
			expected: ["A.SRT", "a.vtt", "a.ssa", "a.sup"],
		},
		{
			rule: "leaves a file to the video with the longer matching name",
			paths: ["a.2.mkv", "a.2.en.srt"],
			expected: [],
		},
		{
			rule: "gives everything visible in Subs to a directory's only video",
			paths: ["Subs/2_English.srt", "Subs/._2_English.srt"],
			expected: ["Subs/2_English.srt"],
		},
		{
			rule: "takes only its own directory in Subs among several videos",
			paths: ["b.mkv", "Subs/English.srt", "Subs/a/3_French.srt", "Subs/b/3_French.srt"],
			expected: ["Subs/a/3_French.srt"],
		},
	])("$rule", async ({ paths, expected }) => {
		expect(await listTrackPaths(createTree(["a.mkv", ...paths]))).toEqual(expected);
	});

	it("matches names that differ in Unicode composition", async () => {
		const tree = createTree(["Am\u00e9lie.mkv", "Ame\u0301lie.fr.srt"]);

		expect(await listSidecarTracks(tree, "Am\u00e9lie.mkv")).toMatchObject([{ language: "fr" }]);
	});

	it("keeps the other files when Subs is forbidden", async () => {
		const tree = createTree(["a.mkv", "a.srt", "Subs/a.srt"]);
		tree.errorCodesByPath.set("Subs", "forbidden");

		expect(await listTrackPaths(tree)).toEqual(["a.srt"]);
	});

	it.each([
		["a.srt", { language: null, title: null, isDefault: true }],
		["a.eng.forced.srt", { language: "en", title: null, isForced: true, isDefault: false }],
		["a.en.HI.srt", { language: "en", title: "HI" }],
		["a.hi.srt", { language: "hi", title: null }],
		["a.pt-BR.srt", { language: "pt", title: "pt-BR" }],
		["a.cht.ass", { language: "zh", title: "cht" }],
		["a.Commentary.German.default.srt", { language: "de", title: "Commentary", isDefault: true }],
		["a.English.srt", { language: "en" }],
		["a.French.srt", { language: "fr" }],
		["a.Greek.srt", { language: "el" }],
	])("reads the tags of %s", async (path, expected) => {
		expect(await listSidecarTracks(createTree(["a.mkv", path]), "a.mkv")).toMatchObject([expected]);
	});
});
