import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import type { FilePicker } from "~/services/file-picker";

export const expoFilePicker: FilePicker = {
	async pickFiles() {
		// No type filter: iOS has no type for MKV or STRM, and Android reports ASS as audio.
		const { assets } = await getDocumentAsync({
			type: "*/*",
			multiple: true,
			copyToCacheDirectory: false,
		});
		return (assets ?? []).map(({ uri, name, size }) => ({
			uri,
			name,
			sizeBytes: size ?? null,
			isTemporaryCopy: Platform.OS === "ios",
		}));
	},
};
