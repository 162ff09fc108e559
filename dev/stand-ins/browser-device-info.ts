import type { CodecSupport, DeviceInfo } from "~/services/device-info";
import packageJson from "../../package.json";

const BROWSER_CODECS: CodecSupport = { videoCodecs: ["h264"], audioCodecs: ["aac", "mp3"] };

export const browserDeviceInfo: DeviceInfo = {
	appVersion: packageJson.version,
	modelName: "Browser preview",
	playerProfile: {
		files: [{ containers: ["mp4", "m4v"], ...BROWSER_CODECS }],
		hls: { segmentFormat: "fmp4", ...BROWSER_CODECS },
		supportsDolbyVision: false,
	},
};
