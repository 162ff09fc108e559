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

const LOGIN = { username: "family", password: "popcorn-7" };
const CLIP_MODIFIED_AT_MS = Date.UTC(2026, 3, 4, 9);

export interface WebDavServer extends Required<Omit<StandInServer, "addressScheme">> {
	/** A test may change these between requests. */
	files: SampleFile[];
	/** Directories that are listed in their parent but answer 403. */
	forbiddenPaths: string[];
}

/** A read-only share that is as strict as real ones: it rejects HEAD and `Depth: infinity`. */
export function createWebDavServer(rootPath = "/dav", files = listDefaultFiles()): WebDavServer {
	const forbiddenPaths: string[] = [];
	const app = new Hono()
		// basicAuth adds its defaults to the object that it receives.
		.use(`${rootPath}/*`, basicAuth({ ...LOGIN }))
		.on("PROPFIND", `${rootPath}/*`, (context) => {
			const isForbidden =
				forbiddenPaths.includes(getSharePath(context)) ||
				!/^[01]$/.test(context.req.header("Depth") ?? "");
			return isForbidden ? context.body(null, 403) : serveListing(context, rootPath, files);
		})
		.get(`${rootPath}/*`, (context) =>
			context.req.raw.method === "HEAD" ? context.body(null, 405) : serveFile(context, files),
		)
		.all("*", (context) => context.body(null, 405));
	return { title: "WebDAV", app, addressPath: rootPath, login: LOGIN, files, forbiddenPaths };
}

function listDefaultFiles(): SampleFile[] {
	return [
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
}

/** Returns the request path without its first segment, which is the share's root. */
function getSharePath(context: Context): string {
	const { pathname } = new URL(context.req.url);
	return decodeURIComponent(pathname.replace(/^\/[^/]+/, "")).replace(/^\/|\/$/g, "");
}

async function serveFile(context: Context, files: SampleFile[]): Promise<Response> {
	const file = files.find(({ path }) => path === getSharePath(context));
	if (!file) {
		return context.notFound();
	}
	const text = getInlineText(file);
	return text === null ? serveSample(context, file.contentUrl) : context.text(text);
}

function serveListing(context: Context, rootPath: string, files: SampleFile[]): Response {
	const directoryPath = getSharePath(context);
	const prefix = directoryPath === "" ? "" : `${directoryPath}/`;
	const children = files
		.filter(({ path }) => path.startsWith(prefix))
		.map((file) => {
			const slashIndex = file.path.indexOf("/", prefix.length);
			return slashIndex === -1
				? formatFile(rootPath, file)
				: formatDirectory(rootPath, file.path.slice(0, slashIndex + 1));
		});
	if (children.length === 0 && prefix !== "") {
		return context.body(null, 404);
	}
	const responses = [
		formatDirectory(rootPath, prefix),
		...new Set(context.req.header("Depth") === "1" ? children : []),
	];
	return context.body(formatMultistatus(responses), 207, {
		"Content-Type": "application/xml; charset=utf-8",
	});
}

function formatDirectory(rootPath: string, path: string): string {
	return formatDavResponse(getHref(rootPath, path), DIRECTORY_PROPERTIES);
}

function formatFile(rootPath: string, file: SampleFile): string {
	const text = getInlineText(file);
	const sizeBytes =
		text === null
			? statSync(`${PUBLIC_DIRECTORY}${file.contentUrl}`).size
			: Buffer.byteLength(text);
	return formatDavResponse(
		getHref(rootPath, file.path),
		formatFileProperties(sizeBytes, file.modifiedAtMs),
	);
}

function getHref(rootPath: string, path: string): string {
	return `${rootPath}/${path.split("/").map(encodeURIComponent).join("/")}`;
}

function getInlineText({ contentUrl }: SampleFile): string | null {
	return contentUrl.startsWith("data:")
		? decodeURIComponent(contentUrl.slice(contentUrl.indexOf(",") + 1))
		: null;
}
