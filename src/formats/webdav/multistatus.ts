/** The body of a 207 response: RFC 4918, sections 13 and 14. */
import type { TNode } from "txml/txml";
import { AppError } from "~/models/app-error";
import { parseXml } from "../xml";

const MULTISTATUS_END_PATTERN = /<\/([\w.-]+:)?multistatus\s*>|<([\w.-]+:)?multistatus\b[^<>]*\/>/;
const RESPONSE_END_PATTERN = /<\/(?:[\w.-]+:)?response\s*>/;

export interface DavResource {
	/** A path or an absolute URL, still percent-encoded. */
	href: string;
	/** False if every status of the response is 404. */
	exists: boolean;
	isDirectory: boolean;
	sizeBytes: number;
	modifiedAtMs: number;
}

/** Returns the XML of each `response`, so that a malformed one does not affect the others. */
export function splitMultistatus(xml: string): string[] {
	const responses = xml.split(RESPONSE_END_PATTERN);
	// A truncated listing would otherwise look as if files had been deleted.
	if (!MULTISTATUS_END_PATTERN.test(responses.pop() ?? "")) {
		throw new AppError("invalid_response", "The multistatus element is missing or not closed");
	}
	return responses;
}

/** Returns null if `responseXml` is malformed or has no `href`. */
export function parseDavResponse(responseXml: string): DavResource | null {
	const resource = { href: "", exists: false, isDirectory: false, sizeBytes: 0, modifiedAtMs: 0 };
	readElements(parseXml(responseXml, { decodeEntities: true }), resource);
	return resource.href === "" ? null : resource;
}

/** The properties of a 404 `propstat` are empty elements, so no `propstat` needs to be skipped. */
function readElements(nodes: TNode["children"], resource: DavResource): void {
	for (const node of nodes) {
		if (typeof node !== "string") {
			readElement(node, resource);
		}
	}
}

function readElement({ tagName, children }: TNode, resource: DavResource): void {
	const text = typeof children[0] === "string" ? children[0] : "";
	switch (tagName.slice(tagName.indexOf(":") + 1)) {
		case "href":
			resource.href ||= text;
			resource.isDirectory ||= resource.href.endsWith("/");
			break;
		case "status":
			resource.exists ||= !text.includes(" 404");
			break;
		case "collection":
			resource.isDirectory = true;
			break;
		case "getcontentlength":
			resource.sizeBytes ||= Math.max(0, Number.parseInt(text, 10) || 0);
			break;
		case "getlastmodified":
			resource.modifiedAtMs ||= Date.parse(text) || 0;
			break;
		default:
			readElements(children, resource);
	}
}
