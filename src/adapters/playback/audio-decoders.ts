import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";

/** The native module in `modules/media-decoders`, which exists only on Android. */
interface MediaDecodersModule {
	hasDecoder(mimeType: string): boolean;
}

const mediaDecodersModule = requireOptionalNativeModule<MediaDecodersModule>("MediaDecoders");

const IOS_UNSUPPORTED_CODECS = ["dts", "truehd"];

/** The codecs for which each Android manufacturer decides whether to ship a decoder. */
const OPTIONAL_MIME_TYPES_BY_CODEC = new Map([
	["ac3", "audio/ac3"],
	["alac", "audio/alac"],
	["dts", "audio/vnd.dts"],
	["eac3", "audio/eac3"],
	["mp2", "audio/mpeg-L2"],
	["truehd", "audio/true-hd"],
]);

function hasDecoder(codec: string): boolean {
	if (Platform.OS === "ios") {
		return !IOS_UNSUPPORTED_CODECS.includes(codec);
	}
	const mimeType = OPTIONAL_MIME_TYPES_BY_CODEC.get(codec);
	return mimeType && mediaDecodersModule ? mediaDecodersModule.hasDecoder(mimeType) : true;
}

/** Returns false if there are `audioCodecs` and the system player has a decoder for none of them. */
export function canDecodeAudio(audioCodecs: string[] = []): boolean {
	return audioCodecs.length === 0 || audioCodecs.some(hasDecoder);
}
