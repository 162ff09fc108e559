import type { CastPicker } from "./cast-picker";
import type { DeviceInfo } from "./device-info";
import type { Display } from "./display";
import type { DownloadTransport } from "./download-transport";
import type { FilePicker } from "./file-picker";
import type { FileStorage } from "./file-storage";
import type { FolderAccess } from "./folder-access";
import type { Haptics } from "./haptics";
import type { HttpClient } from "./http/http-client";
import type { LocalNetworkPermission } from "./local-network-permission";
import type { NetworkMonitor } from "./network-monitor";
import type { EngineOptions, PlaybackEngine } from "./playback-engine";
import type { PreferenceStore } from "./preference-store";
import type { SecureStore } from "./secure-store";
import type { SmbShareOpener } from "./smb-share";
import type { SqlExecutor } from "./sql-executor";
import type { SystemFonts } from "./system-fonts";
import type { ThumbnailGenerator } from "./thumbnail-generator";

/** Everything that needs the device. An entry point passes these to `registerApp`. */
export interface AppServices {
	castPicker: CastPicker;
	createCompatEngine(): PlaybackEngine;
	createSystemEngine(options?: EngineOptions): PlaybackEngine;
	createUuid(): string;
	deviceInfo: DeviceInfo;
	display: Display;
	downloadTransport: DownloadTransport;
	filePicker: FilePicker;
	fileStorage: FileStorage;
	folderAccess: FolderAccess;
	httpClient: HttpClient;
	localNetworkPermission: LocalNetworkPermission;
	networkMonitor: NetworkMonitor;
	haptics: Haptics;
	/** Must resolve before a module that imports Skia is evaluated. */
	initializeSkia(): Promise<SystemFonts>;
	openSmbShare: SmbShareOpener;
	openSqlExecutor(): Promise<SqlExecutor>;
	preferenceStore: PreferenceStore;
	readClipboardText(): Promise<string>;
	secureStore: SecureStore;
	thumbnailGenerator: ThumbnailGenerator;
}
