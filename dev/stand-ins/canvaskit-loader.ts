import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Asset } from "expo-asset";
import type { SystemFonts } from "~/services/system-fonts";

/** Downloads Skia's WebAssembly build. It cannot read installed fonts, so Rubik stands in. */
export async function initializeCanvasKit(): Promise<SystemFonts> {
	const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
	const wasmAsset = Asset.fromModule(require("canvaskit-wasm/bin/full/canvaskit.wasm"));
	const [fontResponse] = await Promise.all([
		fetch(Asset.fromModule(Rubik_400Regular).uri),
		LoadSkiaWeb({ locateFile: () => wasmAsset.uri }),
	]);
	return {
		installedFamilies: ["Rubik"],
		defaultFamily: "Rubik",
		defaultFontFile: new Uint8Array(await fontResponse.arrayBuffer()),
	};
}
