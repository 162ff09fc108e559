/** Writes WebDAV listings, for the stand-in server, tests and benchmarks. */
export const DIRECTORY_PROPERTIES = "<D:resourcetype><D:collection/></D:resourcetype>";

export function formatFileProperties(sizeBytes: number, modifiedAtMs: number): string {
	return (
		`<D:resourcetype/><D:getcontentlength>${sizeBytes}</D:getcontentlength>` +
		`<D:getlastmodified>${new Date(modifiedAtMs).toUTCString()}</D:getlastmodified>`
	);
}

/** `href` and `properties` are inserted as they are. */
export function formatDavResponse(href: string, properties: string): string {
	return (
		`<D:response><D:href>${href}</D:href><D:propstat><D:prop>${properties}</D:prop>` +
		"<D:status>HTTP/1.1 200 OK</D:status></D:propstat></D:response>"
	);
}

export function formatMultistatus(responses: string[]): string {
	return `<?xml version="1.0" encoding="utf-8"?><D:multistatus xmlns:D="DAV:">${responses.join("")}</D:multistatus>`;
}
