import { Platform } from "react-native";
import type { SystemFonts } from "~/services/system-fonts";

/** Importing the library installs its JSI bindings, which is why launch does not import it. */
export async function initializeNativeSkia(): Promise<SystemFonts> {
	const { listFontFamilies } = await import("@shopify/react-native-skia");
	return {
		installedFamilies: listFontFamilies(),
		defaultFamily: Platform.OS === "ios" ? "Helvetica Neue" : "sans-serif",
	};
}
