import { getStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { asyncPreferenceStore } from "~/adapters/async-preference-store";
import { expoFilePicker } from "~/adapters/expo-file-picker";
import { expoHaptics } from "~/adapters/expo-haptics";
import { systemLocalNetworkPermission } from "~/adapters/system-local-network-permission";
import { showToast } from "~/primitives/toast";
import type { AppServices } from "~/services/app-services";
import { createHttpClient } from "~/services/http/http-client";
import type { ObservableStore } from "~/services/observable-store";
import type { DeviceState } from "../servers/host-state";
import { BrowserCompatEngine } from "./browser-compat-engine";
import { browserDeviceInfo } from "./browser-device-info";
import { createBrowserDisplay } from "./browser-display";
import { createBrowserDownloadTransport } from "./browser-download-transport";
import { BrowserFileStorage, startStorageWorker } from "./browser-file-storage";
import { createBrowserFetch, createPreviewNetworkMonitor } from "./browser-network";
import { openBrowserSecureStore } from "./browser-secure-store";
import { createBrowserSmbOpener } from "./browser-smb-share";
import { openBrowserSqlExecutor } from "./browser-sql-executor";
import { BrowserSystemEngine } from "./browser-system-engine";
import { createCanvasThumbnailGenerator } from "./canvas-thumbnail-generator";
import { initializeCanvasKit } from "./canvaskit-loader";
import { createBrowserFolderAccess } from "./folder-access/browser-folder-access";

/** The real adapters where they work in a browser, else stand-ins. Each `storageName` has its own data. */
export async function createPreviewServices(
	storageName: string,
	device: ObservableStore<DeviceState>,
): Promise<AppServices> {
	await startStorageWorker();
	const fileStorage = new BrowserFileStorage(storageName, device);
	const networkMonitor = createPreviewNetworkMonitor(device);
	const httpClient = createHttpClient(createBrowserFetch(networkMonitor));
	return {
		castPicker: {
			open: async () => showToast("On a phone, this opens the list of wireless displays"),
		},
		createCompatEngine: () => new BrowserCompatEngine(),
		createSystemEngine: (options) => new BrowserSystemEngine(options),
		createUuid: randomUUID,
		deviceInfo: browserDeviceInfo,
		display: createBrowserDisplay(),
		downloadTransport: createBrowserDownloadTransport(httpClient, fileStorage),
		filePicker: expoFilePicker,
		fileStorage,
		folderAccess: createBrowserFolderAccess(() => device.getSnapshot().hasFolderGrant),
		haptics: expoHaptics,
		httpClient,
		localNetworkPermission: systemLocalNetworkPermission,
		networkMonitor,
		initializeSkia: initializeCanvasKit,
		openSmbShare: createBrowserSmbOpener(httpClient),
		openSqlExecutor: () => openBrowserSqlExecutor(`${storageName}.db`),
		preferenceStore: asyncPreferenceStore,
		readClipboardText: getStringAsync,
		secureStore: await openBrowserSecureStore(storageName),
		thumbnailGenerator: createCanvasThumbnailGenerator(fileStorage),
	};
}
