import { getStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import type { AppServices } from "~/services/app-services";
import { createHttpClient } from "~/services/http/http-client";
import { asyncPreferenceStore } from "./async-preference-store";
import { startBackgroundTimer } from "./background-timer";
import { expoDeviceInfo } from "./expo-device-info";
import { createExpoDisplay } from "./expo-display";
import { ExpoDownloadTransport } from "./expo-download-transport";
import { fetchWithoutCache } from "./expo-fetch";
import { expoFilePicker } from "./expo-file-picker";
import { expoFileStorage } from "./expo-file-storage";
import { expoFolderAccess } from "./expo-folder-access";
import { expoHaptics } from "./expo-haptics";
import { createExpoNetworkMonitor } from "./expo-network-monitor";
import { expoSecureStore } from "./expo-secure-store";
import { openExpoSqlExecutor } from "./expo-sql-executor";
import { expoThumbnailGenerator } from "./expo-thumbnail-generator";
import { FrameExtractingEngine } from "./playback/frame-extracting-engine";
import { systemCastPicker } from "./playback/system-cast-picker";
import { VlcEngine } from "./playback/vlc-engine";
import { initializeNativeSkia } from "./skia-system-fonts";
import { systemLocalNetworkPermission } from "./system-local-network-permission";

export function createDeviceServices(): Omit<AppServices, "openSmbShare"> {
	return {
		castPicker: systemCastPicker,
		createCompatEngine: () => new VlcEngine(),
		createSystemEngine: (options) => new FrameExtractingEngine(options),
		createUuid: randomUUID,
		deviceInfo: expoDeviceInfo,
		display: createExpoDisplay(),
		downloadTransport: new ExpoDownloadTransport(),
		filePicker: expoFilePicker,
		fileStorage: expoFileStorage,
		folderAccess: expoFolderAccess,
		httpClient: createHttpClient(fetchWithoutCache, startBackgroundTimer),
		localNetworkPermission: systemLocalNetworkPermission,
		networkMonitor: createExpoNetworkMonitor(),
		haptics: expoHaptics,
		initializeSkia: initializeNativeSkia,
		openSqlExecutor: () => openExpoSqlExecutor("spoolight.db"),
		preferenceStore: asyncPreferenceStore,
		readClipboardText: getStringAsync,
		secureStore: expoSecureStore,
		thumbnailGenerator: expoThumbnailGenerator,
	};
}
