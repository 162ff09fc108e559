import { randomBytes, randomInt } from "node:crypto";
import { Hono } from "hono";
import { z } from "zod";
import { requireDeviceId, respondWithToken } from "../authorization";
import { getQueryValue, parseBody } from "../request-values";
import type { MediaServerState } from "../server-state";

/** Stands for the Jellyfin app in which the user is already signed in. */
const APPROVAL_PAGE = `<!doctype html>
<title>Stand-in Jellyfin</title>
<form method="post"><label>Quick Connect code <input name="code"></label> <button>Approve</button></form>`;

export function createQuickConnectRoutes(state: MediaServerState): Hono {
	return new Hono()
		.post("/QuickConnect/Initiate", (context) => {
			requireDeviceId(context);
			if (!state.policy.isQuickConnectEnabled) {
				return context.body(null, 401);
			}
			const secret = randomBytes(32).toString("hex");
			const code = String(randomInt(100_000, 1_000_000));
			state.quickConnectBySecret.set(secret, { code, isApproved: false });
			return context.json({ Authenticated: false, Secret: secret, Code: code });
		})
		.get("/QuickConnect/Connect", (context) => {
			const request = state.quickConnectBySecret.get(getQueryValue(context, "Secret") ?? "");
			return request
				? context.json({ Authenticated: request.isApproved, Code: request.code })
				: context.notFound();
		})
		.post("/Users/AuthenticateWithQuickConnect", async (context) => {
			const { Secret } = await parseBody(context, z.object({ Secret: z.string() }));
			return state.quickConnectBySecret.get(Secret)?.isApproved
				? respondWithToken(state, context)
				: context.notFound();
		})
		.get("/", (context) => context.html(APPROVAL_PAGE))
		.post("/", async (context) => {
			const { code } = await context.req.parseBody();
			approveQuickConnect(state, String(code));
			return context.html(APPROVAL_PAGE);
		});
}

export function approveQuickConnect(state: MediaServerState, code: string): void {
	for (const request of state.quickConnectBySecret.values()) {
		request.isApproved ||= request.code === code;
	}
}
