import { subHours } from "date-fns";
import { Hono } from "hono";
import type { Login } from "../host-state";
import type { Product } from "./catalog";
import { createAuthRoutes } from "./routes/auth-routes";
import { createDownloadRoutes } from "./routes/download-routes";
import { createImageRoutes } from "./routes/image-routes";
import { createLibraryRoutes } from "./routes/library-routes";
import { createPlaybackInfoRoutes } from "./routes/playback-info-routes";
import { createQuickConnectRoutes } from "./routes/quick-connect-routes";
import { createReportRoutes } from "./routes/report-routes";
import { createStreamRoutes } from "./routes/stream-routes";
import { createSubtitleRoutes } from "./routes/subtitle-routes";
import { createTimelineRoutes } from "./routes/timeline-routes";
import { createUserDataRoutes } from "./routes/user-data-routes";
import { addSampleItems } from "./sample-catalog";
import { MediaServerState } from "./server-state";

const CURRENT_VERSIONS: Record<Product, string> = { jellyfin: "12.4.0", emby: "4.10.2.0" };

const ROUTE_FACTORIES: ((state: MediaServerState) => Hono)[] = [
	createAuthRoutes,
	createDownloadRoutes,
	createImageRoutes,
	createLibraryRoutes,
	createPlaybackInfoRoutes,
	createReportRoutes,
	createStreamRoutes,
	createSubtitleRoutes,
	createTimelineRoutes,
	createUserDataRoutes,
];

export interface MediaServer {
	title: string;
	app: Hono;
	login: Login;
	state: MediaServerState;
}

/** Creates a stand-in for `product` with the sample catalogue. */
export function createMediaServer(
	product: Product,
	version = CURRENT_VERSIONS[product],
): MediaServer {
	const state = new MediaServerState(product, version);
	addSampleItems(state.catalog);
	addSampleProgress(state);

	const api = new Hono();
	for (const createRoutes of ROUTE_FACTORIES) {
		api.route("/", createRoutes(state));
	}
	const app = new Hono().route("/", api);
	if (product === "emby") {
		app.route("/emby", api);
	} else {
		app.route("/", createQuickConnectRoutes(state));
	}
	return { title: product === "emby" ? "Emby" : "Jellyfin", app, login: state.login, state };
}

/** One episode was finished on another device, and the next one half watched. */
function addSampleProgress(state: MediaServerState): void {
	const { catalog } = state;
	const now = new Date();
	state.updateUserData(catalog.getItemByName("Departure"), {
		isPlayed: true,
		lastPlayedAt: subHours(now, 21),
	});
	state.updateUserData(catalog.getItemByName("The Crossing"), {
		positionSec: 540,
		lastPlayedAt: subHours(now, 20),
	});
}
