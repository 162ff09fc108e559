import { serveStatic } from "@hono/node-server/serve-static";
import type { Context } from "hono";

/** Relative to the repository root, where every script runs. */
export const PUBLIC_DIRECTORY = "dev/public";

/** Responds with the file at `samplePath` (see `sample-paths.ts`), or with the requested range of it. */
export async function serveSample(context: Context, samplePath: string): Promise<Response> {
	const serveFile = serveStatic({ path: `${PUBLIC_DIRECTORY}${samplePath}` });
	return (await serveFile(context, () => Promise.resolve())) ?? context.notFound();
}
