import type { FilePicker } from "./file-picker";
import type { FileStorage } from "./file-storage";
import type { PlaybackEngine } from "./playback-engine";
import type { PreferenceStore } from "./preference-store";
import type { SqlExecutor } from "./sql-executor";
import type { ThumbnailGenerator } from "./thumbnail-generator";

/** Everything that needs the device. An entry point passes these to `registerApp`. */
export interface AppServices {
	createSystemEngine(): PlaybackEngine;
	createUuid(): string;
	filePicker: FilePicker;
	fileStorage: FileStorage;
	openSqlExecutor(): Promise<SqlExecutor>;
	preferenceStore: PreferenceStore;
	thumbnailGenerator: ThumbnailGenerator;
}
