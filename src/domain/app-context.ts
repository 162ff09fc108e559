import PQueue from "p-queue";
import { type Database, openDatabase } from "~/database/database";
import type { AppServices } from "~/services/app-services";
import type { SourceClient } from "~/services/source-client";
import {
	createProgressSyncState,
	type ProgressSyncState,
} from "./progress-sync/progress-sync-state";

/** Phones have few hardware decoders, and playback needs one of them. */
const PREVIEW_CONCURRENCY = 2;

/** The first argument of every workflow: the services and the state that lasts until the app exits. */
export interface AppContext extends AppServices {
	database: Database;
	/** Media ids by queue id; see `storeQueue`. */
	playbackQueues: Map<string, string[]>;
	progressSync: ProgressSyncState;
	previewQueue: PQueue;
	/** Clients by source id; see `getSourceClient`. */
	sourceClients: Map<string, SourceClient>;
}

export async function createAppContext(services: AppServices): Promise<AppContext> {
	return {
		...services,
		database: await openDatabase(await services.openSqlExecutor()),
		previewQueue: new PQueue({ concurrency: PREVIEW_CONCURRENCY }),
		progressSync: createProgressSyncState(),
		playbackQueues: new Map(),
		sourceClients: new Map(),
	};
}
