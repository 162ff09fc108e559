import type { Hono } from "hono";
import type { Login } from "./host-state";
import { createLinkServer } from "./link-server";
import { createMediaServer } from "./media-server/media-server";
import { createSmbShareServer } from "./smb-share-server";
import { createWebDavServer } from "./webdav-server";

/** A server may have further members, through which tests arrange and inspect it. */
export interface StandInServer {
	title: string;
	app: Pick<Hono, "fetch">;
	/** Follows the origin in the address that a user types. */
	addressPath?: string;
	/** Replaces `http` in that address. */
	addressScheme?: string;
	login?: Login;
}

/** Returns every server in its initial state. The order decides the ports of `npm run dev`. */
export function createStandInServers() {
	return {
		jellyfin: createMediaServer("jellyfin"),
		emby: createMediaServer("emby"),
		webdav: createWebDavServer(),
		links: createLinkServer(),
		smb: createSmbShareServer(),
	} satisfies Record<string, StandInServer>;
}
