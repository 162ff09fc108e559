import type { UseQueryResult } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { mediaItems } from "~/database/schema/media-items";
import { sources } from "~/database/schema/sources";
import { getSource, listSourceSummaries } from "~/database/source-repository";
import { getSyncState, type SyncState } from "~/domain/sync/sync-state";
import type { Source, SourceSummary } from "~/models/source";
import { useAppContext } from "~/state/app-context";
import { useDatabaseQuery } from "./use-database-query";

export function useSourceSummaries(): UseQueryResult<SourceSummary[]> {
	return useDatabaseQuery({
		queryKey: ["sourceSummaries"],
		tables: [sources, mediaItems],
		read: ({ database }) => listSourceSummaries(database),
	});
}

export function useSyncState(sourceId: string): SyncState {
	const { syncs } = useAppContext();
	return useSyncExternalStore(syncs.states.subscribe, () => getSyncState(syncs, sourceId));
}

export function useSource(sourceId: string): UseQueryResult<Source> {
	return useDatabaseQuery({
		queryKey: ["source", sourceId],
		tables: [sources],
		read: ({ database }) => getSource(database, sourceId),
	});
}
