import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import type { HttpBindings } from "@hono/node-server";
import { Hono, type MiddlewareHandler } from "hono";
import { cors } from "hono/cors";
import { decodeHeadersFromUrl } from "./header-parameter";
import type { FaultMode } from "./host-state";

const SLOW_RESPONSE_MS = 10_000;

type Gateway = Hono<{ Bindings: HttpBindings }>;

interface NetworkConditions {
	faultMode: FaultMode;
	latencyMs: number;
}

/** Lets pages on this computer read every response and header, as a phone can. */
export const allowLoopbackOrigins: MiddlewareHandler = cors({
	origin: (origin) => (/^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/.test(origin) ? origin : null),
	allowMethods: ["*"],
	exposeHeaders: ["*"],
	maxAge: 7200,
});

/** Puts CORS, latency and the current fault mode in front of `app`. */
export function createGateway(
	app: Pick<Hono, "fetch">,
	getConditions: () => NetworkConditions,
): Gateway {
	const gateway: Gateway = new Hono();
	return gateway.use(allowLoopbackOrigins).all("*", async (context) => {
		const { faultMode, latencyMs } = getConditions();
		await delay(faultMode === "slow" ? SLOW_RESPONSE_MS : latencyMs, undefined, { ref: false });
		switch (faultMode) {
			case "hanging":
				await once(context.env.outgoing, "close");
				return context.body(null);
			case "unreachable":
				context.env.incoming.socket.destroy();
				return context.body(null);
			case "refusing":
				return context.body(null, 401);
			default:
				return app.fetch(decodeHeadersFromUrl(context.req.raw), context.env);
		}
	});
}
