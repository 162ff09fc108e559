import { MutationCache, QueryClient } from "@tanstack/react-query";
import type { Database, TableWrite } from "~/database/database";
import { waitForDelay } from "~/services/delay";

declare module "@tanstack/react-query" {
	interface Register {
		/** A write to one of these tables makes the query stale. */
		queryMeta: { tableNames: string[] };
		/** Set by a mutation whose screen shows the error itself. */
		mutationMeta: { hasInlineError: boolean };
	}
}

/** Bounds the refetch rate while a sync writes continuously. */
const MIN_REFETCH_INTERVAL_MS = 200;

/** Creates a client whose queries follow `database`, so that no mutation invalidates a key itself. */
export function createQueryClient(
	database: Database,
	onMutationError: (error: unknown) => void,
): QueryClient {
	const queryClient = new QueryClient({
		defaultOptions: {
			queries: { networkMode: "always", retry: false, staleTime: Number.POSITIVE_INFINITY },
			mutations: { networkMode: "always" },
		},
		mutationCache: new MutationCache({
			onError(error, _variables, _result, mutation) {
				if (!mutation.meta?.hasInlineError) {
					onMutationError(error);
				}
			},
		}),
	});
	invalidateOnWrites(queryClient, database);
	return queryClient;
}

function invalidateOnWrites(queryClient: QueryClient, database: Database): void {
	const pendingWrites: TableWrite[] = [];
	let isInvalidating = false;

	database.subscribeToWrites(async (write) => {
		pendingWrites.push(write);
		if (isInvalidating) {
			return;
		}
		isInvalidating = true;
		while (pendingWrites.length > 0) {
			await invalidateAffectedQueries(queryClient, pendingWrites.splice(0));
			await waitForDelay(MIN_REFETCH_INTERVAL_MS);
		}
		isInvalidating = false;
	});
}

async function invalidateAffectedQueries(
	queryClient: QueryClient,
	writes: TableWrite[],
): Promise<void> {
	const affectedQueries = queryClient.getQueryCache().findAll({
		predicate: ({ meta }) =>
			meta !== undefined &&
			writes.some((write) => write.isDeletion || meta.tableNames.includes(write.tableName)),
	});
	// A fetch that started before the write would finish with old rows and count as fresh.
	await Promise.allSettled(affectedQueries.map((query) => query.promise));
	await queryClient.invalidateQueries({ predicate: (query) => affectedQueries.includes(query) });
}
