import { eq } from "drizzle-orm";
import { getMediaEntry } from "~/database/media-entry-repository";
import { mediaItems } from "~/database/schema/media-items";
import { connectMediaServer } from "~/domain/connections/connect-media-server";
import { getSourceClient } from "~/domain/sources/source-clients";
import { syncSource } from "~/domain/sync/sync-source";
import type { MediaEntry } from "~/models/media-item";
import type { Product } from "~dev/servers/media-server/catalog";
import { createMediaServer } from "~dev/servers/media-server/media-server";
import { createFakeServices } from "../fakes/fake-services";
import { createTestContext } from "./context";

export const PRODUCTS: Product[] = ["jellyfin", "emby"];
export const SERVER_URL = "http://media.local:8096";

/** Answers a request in place of the server, or returns undefined to let the server answer. */
type Interceptor = (request: Request) => Response | Promise<Response> | undefined;

export type MountedServer = Awaited<ReturnType<typeof mountMediaServer>>;

/** Makes a stand-in answer at `SERVER_URL`, in memory. */
export async function mountMediaServer(product: Product, version?: string) {
	const services = createFakeServices();
	const context = await createTestContext(services);
	const { app, login, state } = createMediaServer(product, version);
	context.network.mountServer(SERVER_URL, app.fetch);

	return {
		services,
		context,
		app,
		state,
		/** What a user types to sign in. */
		values: { address: SERVER_URL, ...login },
		interceptRequests(intercept: Interceptor): void {
			context.network.mountServer(
				SERVER_URL,
				(request) => intercept(request) ?? app.fetch(request),
			);
		},
		async getEntry(title: string): Promise<MediaEntry> {
			const row = await context.database
				.select()
				.from(mediaItems)
				.where(eq(mediaItems.title, title))
				.get();
			if (!row) {
				throw new Error(`No stored item has title=${title}`);
			}
			return getMediaEntry(context.database, row.id);
		},
	};
}

/** Signs in to `server` and waits for the first sync. */
export async function signIn(server: MountedServer) {
	const source = await connectMediaServer(server.context, server.values);
	await syncSource(server.context, source.id);
	return { ...server, source, client: await getSourceClient(server.context, source.id) };
}

export async function addMediaServer(product: Product, version?: string) {
	return signIn(await mountMediaServer(product, version));
}
