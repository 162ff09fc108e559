import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { streamSSE } from "hono/streaming";
import { z } from "zod";
import type { ObservableStore } from "~/services/observable-store";
import { allowLoopbackOrigins } from "./gateway";
import type { HostControls } from "./host-controls";
import { deviceStateSchema, faultModeSchema, type HostState } from "./host-state";

const serverChangeSchema = z.object({ faultMode: faultModeSchema });
const networkChangeSchema = z.object({ latencyMs: z.int().nonnegative() });

/** Serves the control page, its API, and the event stream that it and the preview observe. */
export function createControlApp(store: ObservableStore<HostState>, controls: HostControls): Hono {
	return new Hono()
		.use(allowLoopbackOrigins)
		.get("/events", (context) =>
			streamSSE(context, async (stream) => {
				const sendState = (state: HostState): Promise<void> =>
					stream.writeSSE({ data: JSON.stringify(state) });
				const disconnection = new Promise<void>((resolve) => stream.onAbort(resolve));
				const unsubscribe = store.subscribe(sendState);
				await sendState(store.getSnapshot());
				await disconnection;
				unsubscribe();
			}),
		)
		.patch("/device", async (context) => {
			controls.updateDevice(deviceStateSchema.partial().parse(await context.req.json()));
			return context.body(null, 204);
		})
		.patch("/network", async (context) => {
			controls.setLatency(networkChangeSchema.parse(await context.req.json()).latencyMs);
			return context.body(null, 204);
		})
		.patch("/servers/:serverName", async (context) => {
			const { faultMode } = serverChangeSchema.parse(await context.req.json());
			controls.setFaultMode(context.req.param("serverName"), faultMode);
			return context.body(null, 204);
		})
		.get("/icon.png", serveStatic({ root: "assets" }))
		.get(
			"/:weight/:fontFile{.+\\.ttf}",
			serveStatic({ root: "node_modules/@expo-google-fonts/rubik" }),
		)
		.get("*", serveStatic({ root: "dev/servers/control-page" }))
		.onError((error, context) => context.text(error.message, 400));
}
