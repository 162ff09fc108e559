import { ExpoVideoEngine } from "~/adapters/playback/expo-video-engine";
import type { LoadRequest } from "~/services/playback-engine";
import { encodeHeadersInUrl } from "../servers/header-parameter";

/** The real system engine, made to deliver a stream's headers to the stand-in servers. */
export class BrowserSystemEngine extends ExpoVideoEngine {
	override load({ stream, ...request }: LoadRequest): Promise<void> {
		return super.load({ ...request, stream: { ...stream, url: encodeHeadersInUrl(stream) } });
	}
}
