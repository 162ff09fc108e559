import { Skia, type SkTypefaceFontProvider } from "@shopify/react-native-skia";
import { DEFAULT_FONT_METRICS, type FontMetrics } from "~/formats/fonts/font-metrics";
import {
	type FontRequest,
	findFontName,
	findNamedFaces,
	matchFace,
} from "~/formats/fonts/match-face";
import { copyWithFaceFirst, type FontFace, readFontFaces } from "~/formats/fonts/read-font-faces";
import { decodeEmbeddedFont } from "~/formats/subtitles/ass/embedded-fonts";
import { listFontFamilies } from "~/formats/subtitles/ass/list-font-families";
import type { AssScript } from "~/formats/subtitles/ass/script";
import type { SystemFonts } from "~/services/system-fonts";

interface FileFace extends FontFace {
	file: Uint8Array;
}

export interface ResolvedFont {
	/** Skia family names in order of preference. Skia searches the system for any other glyph. */
	families: string[];
	metrics: FontMetrics;
}

export interface FontLibrary {
	provider: SkTypefaceFontProvider;
	/** The families that the script uses and that are neither in a font file nor installed. */
	missingFamilies: string[];
	resolveFont(request: FontRequest): ResolvedFont;
}

/** An invalid file has no faces, so the family that it should supply is reported as missing. */
function readFileFaces(file: Uint8Array): FileFace[] {
	try {
		return readFontFaces(file).map((face) => ({ ...face, file }));
	} catch {
		return [];
	}
}

/** Matches fonts by their internal names: first `[Fonts]`, then `fontFiles`, then the system's. */
export function createFontLibrary(
	script: AssScript,
	fontFiles: Uint8Array[],
	systemFonts: SystemFonts,
): FontLibrary {
	const { installedFamilies, defaultFamily, defaultFontFile } = systemFonts;
	const faces = [...script.embeddedFonts.map(decodeEmbeddedFont), ...fontFiles].flatMap(
		readFileFaces,
	);
	const provider = Skia.TypefaceFontProvider.Make();
	const registeredAliases = new Set<string>();
	const resolvedFonts = new Map<string, ResolvedFont>();

	function registerFace(alias: string, file: Uint8Array, faceIndex: number): void {
		if (registeredAliases.has(alias)) {
			return;
		}
		registeredAliases.add(alias);
		// The copy also matters for face 0: native `fromBytes` reads a view's entire ArrayBuffer.
		const data = Skia.Data.fromBytes(copyWithFaceFirst(file, faceIndex));
		const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
		if (typeface) {
			provider.registerFont(typeface, alias);
		}
	}

	function loadFont(request: FontRequest): ResolvedFont {
		const face = matchFace(faces, request);
		if (!face) {
			const family = findFontName(installedFamilies, request.fontFamily) ?? defaultFamily;
			// Skia does not expose the `OS/2` table of an installed font.
			return { families: [family], metrics: DEFAULT_FONT_METRICS };
		}
		const alias = `file-face-${faces.indexOf(face)}`;
		registerFace(alias, face.file, face.faceIndex);
		return { families: [alias, defaultFamily], metrics: face.metrics };
	}

	if (defaultFontFile) {
		registerFace(defaultFamily, defaultFontFile, 0);
	}
	return {
		provider,
		missingFamilies: listFontFamilies(script).filter(
			(family) =>
				findNamedFaces(faces, family).length === 0 && !findFontName(installedFamilies, family),
		),
		resolveFont(request) {
			const key = `${request.fontFamily}/${request.fontWeight}/${request.isItalic}`;
			const font = resolvedFonts.get(key) ?? loadFont(request);
			resolvedFonts.set(key, font);
			return font;
		},
	};
}
