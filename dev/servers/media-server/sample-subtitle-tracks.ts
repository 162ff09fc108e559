import { readFileSync } from "node:fs";
import { LOW_TIDE_DIALOGUE } from "../../sample-library/dialogue";
import { IMAGE_SUBTITLE_PATH } from "../../sample-library/sample-paths";
import {
	createEnglishSrt,
	createFrenchAss,
	createJapaneseWebVtt,
} from "../../sample-library/sample-subtitles";
import { PUBLIC_DIRECTORY } from "../serve-sample";
import type { CatalogVersion } from "./catalog";

const TITLE_FONT_PATH = "node_modules/@expo-google-fonts/rubik/900Black/Rubik_900Black.ttf";

/** Three text tracks, two image tracks, and the font of the styled one. */
export function createSampleSubtitles(): Pick<CatalogVersion, "subtitleTracks" | "fonts"> {
	const frenchScript = createFrenchAss(LOW_TIDE_DIALOGUE, "Marée basse", "Rubik Black");
	return {
		subtitleTracks: [
			{ codec: "subrip", language: "eng", file: Buffer.from(createEnglishSrt(LOW_TIDE_DIALOGUE)) },
			{ codec: "ass", language: "fre", file: Buffer.from(frenchScript) },
			{
				codec: "webvtt",
				language: "jpn",
				file: Buffer.from(createJapaneseWebVtt(LOW_TIDE_DIALOGUE)),
			},
			{
				codec: "PGSSUB",
				language: "eng",
				title: "Blu-ray",
				file: readFileSync(PUBLIC_DIRECTORY + IMAGE_SUBTITLE_PATH),
			},
			{ codec: "DVDSUB", language: "ger", title: "DVD", file: Buffer.alloc(0) },
		],
		fonts: [{ fileName: "Rubik-Black.ttf", file: readFileSync(TITLE_FONT_PATH) }],
	};
}
