import type { AppContext } from "~/domain/app-context";
import { connectMediaServer } from "~/domain/connections/connect-media-server";
import { syncSource } from "~/domain/sync/sync-source";
import type { HostState } from "../servers/host-state";

/** Emby has the same catalogue, so it is left for adding by hand. */
export async function seedMediaServer(
	context: AppContext,
	{ jellyfin }: HostState["servers"],
): Promise<void> {
	if (jellyfin?.login) {
		const source = await connectMediaServer(context, { address: jellyfin.url, ...jellyfin.login });
		await syncSource(context, source.id);
	}
}
