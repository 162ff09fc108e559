import { AppError } from "~/models/app-error";
import type { FileTreeEntry } from "~/services/file-tree";
import { createTimeSlicer } from "~/services/time-slicer";
import { decodePercentEncoding } from "../addresses/percent-encoding";
import { type DavResource, parseDavResponse, splitMultistatus } from "./multistatus";

const ORIGIN_PATTERN = /^https?:\/\/[^/]*\/?/i;

interface LocatedResource {
	/** The decoded segments of the resource's path. */
	segments: string[];
	resource: DavResource;
}

/** Returns the children in `xml`, the answer to a `Depth: 1` PROPFIND of the URL path `requestPath`. */
export async function parseDirectoryListing(
	xml: string,
	requestPath: string,
): Promise<FileTreeEntry[]> {
	const resources = await parseResources(xml, requestPath);
	const requestSegments = splitPath(requestPath);
	const directory = findListedDirectory(resources, requestSegments);
	if (directory && !(directory.resource.exists && directory.resource.isDirectory)) {
		throw new AppError("not_found", `No directory has requestPath=${requestPath}`);
	}

	const directoryDepth = (directory?.segments ?? requestSegments).length;
	const entries: FileTreeEntry[] = [];
	for (const { segments, resource } of resources) {
		const { exists, isDirectory, sizeBytes, modifiedAtMs } = resource;
		const name = segments[directoryDepth];
		if (exists && segments.length === directoryDepth + 1 && isValidName(name)) {
			entries.push({ name, isDirectory, sizeBytes, modifiedAtMs });
		}
	}
	return entries;
}

async function parseResources(xml: string, requestPath: string): Promise<LocatedResource[]> {
	const resources: LocatedResource[] = [];
	const yieldIfDue = createTimeSlicer();
	for (const responseXml of splitMultistatus(xml)) {
		const resource = parseDavResponse(responseXml);
		if (resource) {
			resources.push({ resource, segments: splitPath(resolveHref(resource.href, requestPath)) });
		}
		await yieldIfDue();
	}
	return resources;
}

/** A reverse proxy can change the prefix of every `href`, and some servers omit the directory itself. */
function findListedDirectory(
	resources: LocatedResource[],
	requestSegments: string[],
): LocatedResource | undefined {
	const requestKey = requestSegments.join("/");
	const exactMatch = resources.find(({ segments }) => segments.join("/") === requestKey);
	if (
		exactMatch ||
		resources.every(({ segments }) => segments.slice(0, -1).join("/") === requestKey)
	) {
		return exactMatch;
	}
	return resources.reduce((shallowest, candidate) =>
		candidate.segments.length < shallowest.segments.length ? candidate : shallowest,
	);
}

/** `URL` is avoided: it would treat an unencoded `#` or `\` in a file name as a delimiter. */
function resolveHref(href: string, requestPath: string): string {
	const [path = ""] = href.replace(ORIGIN_PATTERN, "/").split("?");
	return path.startsWith("/") ? path : `${requestPath}/${path}`;
}

function splitPath(path: string): string[] {
	return path
		.split("/")
		.filter((segment) => segment !== "" && segment !== ".")
		.map(decodePercentEncoding);
}

function isValidName(name: string | undefined): name is string {
	return name !== undefined && name !== "." && name !== ".." && !name.includes("/");
}
