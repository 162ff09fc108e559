import { ExpoVideoEngine } from "~/adapters/playback/expo-video-engine";

/** A browser has no libVLC: this plays through a video element and has the VLC engine's capabilities. */
export class BrowserCompatEngine extends ExpoVideoEngine {
	override readonly capabilities = { pictureInPicture: false, casting: false };
}
