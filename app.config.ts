import type { ExpoConfig } from "expo/config";
import packageJson from "./package.json" with { type: "json" };

const APP_ID = "app.spoolight.player";
const DARK_BACKGROUND = "#242120";
const LIGHT_BACKGROUND = "#efefef";

const config: ExpoConfig = {
	name: "Spoolight",
	slug: "spoolight",
	scheme: "spoolight",
	version: packageJson.version,
	platforms: ["ios", "android"],
	orientation: "default",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: APP_ID,
		supportsTablet: true,
		infoPlist: {
			// Home servers use plain HTTP. `NSAllowsLocalNetworking` must be absent: it overrides this key.
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
			NSLocalNetworkUsageDescription:
				"Spoolight connects to the media servers and file shares that you add on your network.",
		},
	},
	android: {
		package: APP_ID,
		allowBackup: false,
		permissions: ["android.permission.ACCESS_LOCAL_NETWORK"],
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon.png",
			monochromeImage: "./assets/adaptive-icon.png",
			backgroundColor: DARK_BACKGROUND,
		},
		blockedPermissions: [
			// react-native-tcp-socket needs it only for its `interface` option.
			"android.permission.CHANGE_NETWORK_STATE",
			// Files are reached through the system pickers, which need no storage permission.
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.WRITE_EXTERNAL_STORAGE",
			"android.permission.SYSTEM_ALERT_WINDOW",
			"android.permission.WRITE_SETTINGS",
		],
	},
	plugins: [
		"expo-router",
		"./plugins/with-network-security-config",
		[
			"expo-build-properties",
			{
				android: { minSdkVersion: 26 },
				// A 401 response can hang in development builds: https://github.com/expo/expo/issues/37308
				ios: { networkInspector: false },
			},
		],
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-splash-screen",
			{
				image: "./assets/splash-light.png",
				imageWidth: 160,
				backgroundColor: LIGHT_BACKGROUND,
				dark: { image: "./assets/splash-dark.png", backgroundColor: DARK_BACKGROUND },
			},
		],
		["expo-video", { supportsBackgroundPlayback: true, supportsPictureInPicture: true }],
	],
	experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
