import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseHttpAddress, parseResourceAddress } from "./http-address";

describe("parseHttpAddress", () => {
	it.each([
		["nas:8096", "https://nas:8096"],
		["  https://Media.Example.com/ \n", "https://media.example.com"],
		["Http://nas/jellyfin/", "http://nas/jellyfin"],
		["http//nas", "http://nas"],
		["http://nas:8096/web/index.html#!/details?id=1", "http://nas:8096"],
		["https://nas/jellyfin/web/#/home.html", "https://nas/jellyfin"],
		["https://nas/web", "https://nas/web"],
		["\u202a<https://nas/My Films>\u202c", "https://nas/My%20Films"],
		["[fd00::2]:8096", "https://[fd00::2]:8096"],
	])("reads %j as %s", (text, expectedUrl) => {
		expect(parseHttpAddress(text).url).toBe(expectedUrl);
	});

	it("separates credentials from the URL", () => {
		expect(parseHttpAddress("ana:p%40ss@example.com/dav")).toMatchObject({
			url: "https://example.com/dav",
			username: "ana",
			password: "p@ss",
		});
	});

	it.each(["nas", "nas.local:5005", "192.168.1.20:8096", "10.0.0.2", "172.31.0.2", "[fe80::1]"])(
		"offers HTTP for the local host %s",
		(host) => {
			expect(parseHttpAddress(host).fallbackUrl).toBe(`http://${host}`);
		},
	);

	it.each(["example.com", "172.32.0.2", "10.0.0.2.example.com", "[2001:db8::1]", "https://nas"])(
		"offers no fallback for %s",
		(text) => {
			expect(parseHttpAddress(text).fallbackUrl).toBeNull();
		},
	);

	it.each([
		[" ", "address_required"],
		["my nas", "invalid_address"],
		["nas:99999", "invalid_address"],
		["https://", "invalid_address"],
		["ftp://nas/films", "unsupported_scheme"],
		["magnet:?xt=urn:btih:0", "unsupported_scheme"],
		["\\\\nas\\films", "address_is_file_path"],
		["D:\\Films", "address_is_file_path"],
	])("rejects %j with %s", (text, code) => {
		expect(() => parseHttpAddress(text)).toThrow(expect.objectContaining({ code }));
	});
});

describe("parseResourceAddress", () => {
	it.each([
		["/a%20b c.mp4", "/a%20b%20c.mp4"],
		["/#1/[G] 100% a+b é.mkv", "/%231/%5BG%5D%20100%25%20a+b%20%C3%A9.mkv"],
		["/d/海.mkv?sign=a-b_c=:0&x=%2F+", "/d/%E6%B5%B7.mkv?sign=a-b_c=:0&x=%2F+"],
		["/a.mp4#t=10", "/a.mp4"],
	])("encodes %s as %s", (path, expectedPath) => {
		expect(parseResourceAddress(`http://nas${path}`).url).toBe(`http://nas${expectedPath}`);
	});

	it("never encodes its own result again", () => {
		fc.assert(
			fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (path) => {
				const { url } = parseResourceAddress(`http://nas/${path}`);

				expect(parseResourceAddress(url).url).toBe(url);
			}),
			{ seed: 1, numRuns: 1000 },
		);
	});
});
