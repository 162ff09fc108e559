import { createRequire } from "node:module";

const require = createRequire(`${process.cwd()}/`);

/** The library's headless build on CanvasKit. Pass it to `vi.mock("@shopify/react-native-skia")`. */
export async function loadHeadlessSkia(): Promise<object> {
	await require("@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb").LoadSkiaWeb();
	const headless = require("@shopify/react-native-skia/lib/commonjs/headless");
	return { ...headless, ...headless.getSkiaExports() };
}
