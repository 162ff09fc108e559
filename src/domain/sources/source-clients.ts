import { getSource } from "~/database/source-repository";
import type { SourceClient } from "~/services/source-client";
import { createSourceClient } from "~/sources/create-source-client";
import type { AppContext } from "../app-context";

/** Returns the source's one client, creating it on first use. */
export async function getSourceClient(
	context: AppContext,
	sourceId: string,
): Promise<SourceClient> {
	const source = await getSource(context.database, sourceId);
	const client =
		context.sourceClients.get(sourceId) ?? createSourceClient(source, context, context.database);
	context.sourceClients.set(sourceId, client);
	return client;
}
