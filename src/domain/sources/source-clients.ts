import { getSource } from "~/database/source-repository";
import type { SourceClient } from "~/services/source-client";
import { createSourceClient } from "~/sources/create-source-client";
import type { AppContext } from "../app-context";

/** Returns the source's one client, creating it on first use. */
export async function getSourceClient(
	context: AppContext,
	sourceId: string,
): Promise<SourceClient> {
	const existingClient = context.sourceClients.get(sourceId);
	if (existingClient) {
		return existingClient;
	}
	const source = await getSource(context.database, sourceId);
	// A concurrent call may have created the client during the query.
	const client =
		context.sourceClients.get(sourceId) ?? createSourceClient(source, context, context.database);
	context.sourceClients.set(sourceId, client);
	return client;
}

/** Discards the source's client, so that the next request uses the source's current settings. */
export function closeSourceClient(context: AppContext, sourceId: string): void {
	const client = context.sourceClients.get(sourceId);
	context.sourceClients.delete(sourceId);
	// Closing a connection to a server that is down can take until its timeout, or fail.
	void Promise.allSettled([client?.close?.()]);
}
