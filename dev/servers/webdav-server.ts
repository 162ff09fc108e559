import { statSync } from "node:fs";
import { type Context, Hono } from "hono";
import { basicAuth } from "hono/basic-auth";
import { listMovieFiles, type SampleFile } from "../sample-library/sample-folder";
import { getClipPath } from "../sample-library/sample-paths";
import {
	DIRECTORY_PROPERTIES,
	formatDavResponse,
	formatFileProperties,
	formatMultistatus,
} from "./multistatus-xml";
import { PUBLIC_DIRECTORY, serveSample } from "./serve-sample";
import type { StandInServer } from "./stand-in-servers";

const ROOT_PATH = "/dav";
const LOGIN = { username: "family", password: "crème-brûlée" };
const CLIP_MODIFIED_AT_MS = Date.UTC(2026, 3, 4, 9);

export interface WebDavServer extends Required<StandInServer> {
	/** A test may change these between requests. */
	files: SampleFile[];
	/** Directories that are listed in their parent but answer 403. */
	forbiddenPaths: string[];
}

/** A read-only share that is as strict as real ones: it rejects HEAD and `Depth: infinity`. */
export function createWebDavServer(): WebDavServer {
	const forbiddenPaths: string[] = [];
	const files: SampleFile[] = [
		...listMovieFiles(["Red Country", "Slow Water"]),
		{
			path: "Trips/京都の夜.mp4",
			contentUrl: getClipPath("neon"),
			modifiedAtMs: CLIP_MODIFIED_AT_MS,
		},
		{
			path: "Trips/Day #2 100% sun.mp4",
			contentUrl: getClipPath("palms"),
			modifiedAtMs: CLIP_MODIFIED_AT_MS,
		},
	];
	const app = new Hono()
		.use(`${ROOT_PATH}/*`, basicAuth(LOGIN))
		.on("PROPFIND", `${ROOT_PATH}/*`, (context) => {
			const isForbidden =
				forbiddenPaths.includes(getSharePath(context)) ||
				!/^[01]$/.test(context.req.header("Depth") ?? "");
			return isForbidden ? context.body(null, 403) : serveListing(context, files);
		})
		.get(`${ROOT_PATH}/*`, (context) =>
			context.req.raw.method === "HEAD" ? context.body(null, 405) : serveFile(context, files),
		)
		.all("*", (context) => context.body(null, 405));
	return { title: "WebDAV", app, addressPath: ROOT_PATH, login: LOGIN, files, forbiddenPaths };
}

function getSharePath(context: Context): string {
	const { pathname } = new URL(context.req.url);
	return decodeURIComponent(pathname.slice(ROOT_PATH.length)).replace(/^\/|\/$/g, "");
}

async function serveFile(context: Context, files: SampleFile[]): Promise<Response> {
	const file = files.find(({ path }) => path === getSharePath(context));
	if (!file) {
		return context.notFound();
	}
	const text = getInlineText(file);
	return text === null ? serveSample(context, file.contentUrl) : context.text(text);
}

function serveListing(context: Context, files: SampleFile[]): Response {
	const directoryPath = getSharePath(context);
	const prefix = directoryPath === "" ? "" : `${directoryPath}/`;
	const children = files
		.filter(({ path }) => path.startsWith(prefix))
		.map((file) => {
			const slashIndex = file.path.indexOf("/", prefix.length);
			return slashIndex === -1
				? formatFile(file)
				: formatDirectory(file.path.slice(0, slashIndex + 1));
		});
	if (children.length === 0 && prefix !== "") {
		return context.body(null, 404);
	}
	const responses = [
		formatDirectory(prefix),
		...new Set(context.req.header("Depth") === "1" ? children : []),
	];
	return context.body(formatMultistatus(responses), 207, {
		"Content-Type": "application/xml; charset=utf-8",
	});
}

function formatDirectory(path: string): string {
	return formatDavResponse(getHref(path), DIRECTORY_PROPERTIES);
}

function formatFile(file: SampleFile): string {
	const text = getInlineText(file);
	const sizeBytes =
		text === null
			? statSync(`${PUBLIC_DIRECTORY}${file.contentUrl}`).size
			: Buffer.byteLength(text);
	return formatDavResponse(getHref(file.path), formatFileProperties(sizeBytes, file.modifiedAtMs));
}

function getHref(path: string): string {
	return `${ROOT_PATH}/${path.split("/").map(encodeURIComponent).join("/")}`;
}

function getInlineText({ contentUrl }: SampleFile): string | null {
	return contentUrl.startsWith("data:")
		? decodeURIComponent(contentUrl.slice(contentUrl.indexOf(",") + 1))
		: null;
}
