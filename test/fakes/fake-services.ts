import { randomUUID } from "node:crypto";
import { AV_PLAYER_PROFILE } from "~/adapters/playback/player-profiles";
import type { AppServices } from "~/services/app-services";
import type { PickedFile } from "~/services/file-picker";
import type { ThumbnailRequest } from "~/services/thumbnail-generator";
import { createSystemFonts } from "../factories/subtitles";
import { createFakeDownloadTransport } from "./fake-download-transport";
import { FakeFolderAccess } from "./fake-folder-access";
import { createFakeNetworkServices } from "./fake-network";
import { createFakePlaybackServices } from "./fake-playback-services";
import { createFakeSmbServices } from "./fake-smb-services";
import { MemoryFileStorage } from "./memory-file-storage";
import { createNodeSqlExecutor } from "./node-sql-executor";

export type FakeServices = ReturnType<typeof createFakeServices>;

/** In-memory services. Their extra members let a test arrange input and inspect output. */
export function createFakeServices() {
	const fileStorage = new MemoryFileStorage();
	const networkServices = createFakeNetworkServices();
	const selectedFiles: PickedFile[] = [];
	const preferences: Record<string, string> = {};
	const sqlExecutor = createNodeSqlExecutor();
	const thumbnailRequests: ThumbnailRequest[] = [];

	const services = {
		...networkServices,
		...createFakePlaybackServices(),
		...createFakeSmbServices(),
		createUuid: (): string => randomUUID(),
		deviceInfo: { appVersion: "1.0.0", modelName: "Test phone", playerProfile: AV_PLAYER_PROFILE },
		downloadTransport: createFakeDownloadTransport(
			networkServices.network.fetchResponse,
			fileStorage,
		),
		filePicker: { selectedFiles, pickFiles: async () => selectedFiles.splice(0) },
		fileStorage,
		folderAccess: new FakeFolderAccess(),
		initializeSkia: async () => createSystemFonts(),
		openSqlExecutor: async () => sqlExecutor,
		preferenceStore: {
			loadEntries: async () => ({ ...preferences }),
			async saveEntry(key: string, value: string) {
				preferences[key] = value;
			},
		},
		readClipboardText: async (): Promise<string> => "",
		thumbnailGenerator: {
			requests: thumbnailRequests,
			async generateThumbnail(request: ThumbnailRequest) {
				thumbnailRequests.push(request);
				await fileStorage.writeFile(request.outputPath, new Uint8Array(100));
			},
		},
	};
	return services satisfies AppServices;
}
