import { Hono } from "hono";
import { basicAuth } from "hono/basic-auth";
import { getClipPath } from "../sample-library/sample-paths";
import { serveSample } from "./serve-sample";
import type { StandInServer } from "./stand-in-servers";

const LOGIN = { username: "guest", password: "lantern-42" };

/** A plain web server with one route for each way in which a video link can be protected. */
export function createLinkServer(): StandInServer {
	const app = new Hono()
		.get("/", (context) => context.html("<!doctype html><title>Videos</title><h1>Videos</h1>"))
		.get("/videos/:fileName", (context) => serveSample(context, getClipPath("sailboats")))
		.get("/private/:fileName", basicAuth(LOGIN), (context) =>
			serveSample(context, getClipPath("camp")),
		)
		.get("/signed/:fileName", (context) =>
			context.req.query("sign")
				? serveSample(context, getClipPath("aurora"))
				: context.body(null, 403),
		)
		.get("/kodi/:fileName", (context) =>
			context.req.header("User-Agent")?.startsWith("Kodi")
				? serveSample(context, getClipPath("volcano"))
				: context.body(null, 403),
		);
	return { title: "Video links", app, addressPath: "/videos/Regatta.mp4" };
}
