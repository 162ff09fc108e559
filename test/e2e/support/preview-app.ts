import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

export const PREVIEW_INDEX_PATH = "dev/dist/index.html";

/** Serves the exported preview. Video seeking needs its Range support. */
export const previewApp = new Hono()
	.use(serveStatic({ root: "dev/dist" }))
	.use(serveStatic({ path: PREVIEW_INDEX_PATH }));
