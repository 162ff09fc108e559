import { describe, expect, it } from "vitest";
import {
	DIRECTORY_PROPERTIES,
	formatDavResponse,
	formatFileProperties,
	formatMultistatus,
} from "~dev/servers/multistatus-xml";
import { parseDirectoryListing } from "./directory-listing";

const formatFile = (href: string): string => formatDavResponse(href, formatFileProperties(10, 0));
const formatDirectory = (href: string): string => formatDavResponse(href, DIRECTORY_PROPERTIES);

async function listNames(...responses: string[]): Promise<string[]> {
	const entries = await parseDirectoryListing(formatMultistatus(responses), "/dav/");
	return entries.map(({ name }) => name);
}

describe("parseDirectoryListing", () => {
	it.each([
		["http://backend:8080/dav/a.mkv", "a.mkv"],
		["a.mkv", "a.mkv"],
		["/dav/100% a%20b.mkv", "100% a b.mkv"],
		["/dav/#1 a+b.mkv", "#1 a+b.mkv"],
		["/dav/a&amp;b%2520.mkv", "a&b%20.mkv"],
		["<![CDATA[/dav/a&b.mkv]]>", "a&b.mkv"],
	])("reads the href %s as %s", async (href, expectedName) => {
		expect(await listNames(formatDirectory("/dav/"), formatFile(href))).toEqual([expectedName]);
	});

	it.each([
		["no href", "<D:response></D:response>"],
		["mismatched tags", "<D:response><D:href>/dav/x</D:prop></D:response>"],
		["an unclosed script element", "<D:response><script></D:response>"],
		["status 404", formatFile("/dav/deleted.mkv").replace("200 OK", "404 Not Found")],
		["a name that leaves the directory", formatDirectory("/dav/%2E%2E/")],
		["an encoded slash", formatFile("/dav/a%2Fb.mkv")],
	])("skips an entry with %s", async (_description, response) => {
		expect(await listNames(formatDirectory("/dav/"), response, formatFile("/dav/a.mkv"))).toEqual([
			"a.mkv",
		]);
	});

	it("lists the children when a proxy has changed the path prefix", async () => {
		expect(await listNames(formatDirectory("/"), formatDirectory("/Films/"))).toEqual(["Films"]);
	});

	it("lists the children when the directory itself is omitted", async () => {
		expect(await listNames(formatDirectory("/dav/Films/"))).toEqual(["Films"]);
	});

	it("recognizes a directory after a leading 404 propstat", async () => {
		const missingProperty =
			"<D:propstat><D:prop><D:getcontentlength/></D:prop><D:status>HTTP/1.1 404 Not Found</D:status></D:propstat>";
		const response = formatDirectory("/dav/Films").replace("<D:propstat>", `${missingProperty}$&`);

		expect(await parseDirectoryListing(formatMultistatus([response]), "/dav/")).toMatchObject([
			{ name: "Films", isDirectory: true },
		]);
	});

	it("rejects a listing that is truncated at any offset", async () => {
		const xml = formatMultistatus([formatDirectory("/dav/"), formatFile("/dav/a.mkv")]);

		for (let length = 0; length < xml.length; length++) {
			await expect(parseDirectoryListing(xml.slice(0, length), "/dav/")).rejects.toMatchObject({
				code: "invalid_response",
			});
		}
	});
});
