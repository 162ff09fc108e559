import { randomUUID } from "expo-crypto";
import type { AppServices } from "~/services/app-services";
import { asyncPreferenceStore } from "./async-preference-store";
import { expoFilePicker } from "./expo-file-picker";
import { expoFileStorage } from "./expo-file-storage";
import { openExpoSqlExecutor } from "./expo-sql-executor";
import { expoThumbnailGenerator } from "./expo-thumbnail-generator";
import { createExpoVideoEngine } from "./expo-video-engine";

export function createDeviceServices(): AppServices {
	return {
		createSystemEngine: createExpoVideoEngine,
		createUuid: randomUUID,
		filePicker: expoFilePicker,
		fileStorage: expoFileStorage,
		openSqlExecutor: () => openExpoSqlExecutor("spoolight.db"),
		preferenceStore: asyncPreferenceStore,
		thumbnailGenerator: expoThumbnailGenerator,
	};
}
