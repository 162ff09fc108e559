/** Serves the exported preview on the port in the first argument. */
import { serve } from "@hono/node-server";
import { previewApp } from "./preview-app";

serve({ fetch: previewApp.fetch, hostname: "127.0.0.1", port: Number(process.argv[2]) });
