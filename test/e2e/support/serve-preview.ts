/** Serves the exported preview on the port in the first argument. Video seeking needs its Range support. */
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

const app = new Hono()
	.use(serveStatic({ root: "dev/dist" }))
	.use(serveStatic({ path: "dev/dist/index.html" }));

serve({ fetch: app.fetch, hostname: "127.0.0.1", port: Number(process.argv[2]) });
