import { type Database, openDatabase } from "~/database/database";
import type { AppServices } from "~/services/app-services";
import type { SourceClient } from "~/services/source-client";
import { type CacheState, createCacheState } from "./cache/cache-state";
import { createDownloadQueueState, type DownloadQueueState } from "./downloads/queue-state";
import type { FirstVideo } from "./playback/first-video";
import {
	createProgressSyncState,
	type ProgressSyncState,
} from "./progress-sync/progress-sync-state";
import { createSyncRegistry, type SyncRegistry } from "./sync/sync-state";
import { WorkQueues } from "./work-queues";

/** The first argument of every workflow: the services and the state that lasts until the app exits. */
export interface AppContext extends AppServices {
	database: Database;
	downloadQueue: DownloadQueueState;
	/** Media ids by queue id; see `storeQueue`. */
	playbackQueues: Map<string, string[]>;
	/** By request; see `prefetchFirstVideo`. */
	prefetchedVideos: Map<string, Promise<FirstVideo>>;
	progressSync: ProgressSyncState;
	cache: CacheState;
	syncs: SyncRegistry;
	workQueues: WorkQueues;
	/** Clients by source id; see `getSourceClient`. */
	sourceClients: Map<string, SourceClient>;
}

export async function createAppContext(services: AppServices): Promise<AppContext> {
	return {
		...services,
		database: await openDatabase(await services.openSqlExecutor()),
		cache: createCacheState(),
		downloadQueue: createDownloadQueueState(),
		syncs: createSyncRegistry(),
		workQueues: new WorkQueues(),
		progressSync: createProgressSyncState(),
		playbackQueues: new Map(),
		prefetchedVideos: new Map(),
		sourceClients: new Map(),
	};
}
