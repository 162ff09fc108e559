import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { formatSmbUrl, parseAccountName, parseSmbAddress } from "./smb-address";

describe("parseSmbAddress", () => {
	it.each([
		"smb://nas/Media/My Films",
		"SMB://nas:445/Media/My%20Films/",
		"cifs://nas/Media/My Films",
		"smb:\\\\nas\\Media\\My Films",
		"\\\\nas\\Media\\My Films",
		' "\\\\nas\\Media\\My Films" ',
		"//nas/Media//My Films",
		"nas/Media/My Films",
	])("reads %s", (text) => {
		expect(parseSmbAddress(text).location).toEqual({
			host: "nas",
			port: 445,
			shareName: "Media",
			directory: "My Films",
		});
	});

	it.each([
		["192.168.1.20:1445", "192.168.1.20", 1445],
		["nas:1445/Media", "nas", 1445],
		["[fd00::1]:1445", "fd00::1", 1445],
		["fd00::1", "fd00::1", 445],
		["smb", "smb", 445],
	])("reads the host and port of %s", (text, host, port) => {
		expect(parseSmbAddress(text).location).toMatchObject({ host, port });
	});

	it("uses defaultSharePath when the address has no path", () => {
		expect(parseSmbAddress("nas", "\\Media\\Films").location).toMatchObject({
			shareName: "Media",
			directory: "Films",
		});
	});

	it("keeps a percent sequence in a UNC path", () => {
		expect(parseSmbAddress("\\\\nas\\a%20b").location.shareName).toBe("a%20b");
	});

	it("reads the credentials in a URL", () => {
		expect(parseSmbAddress("smb://HOME;zo%C3%AB:p@ss:word@nas/Media")).toMatchObject({
			location: { host: "nas" },
			username: "HOME;zoë",
			password: "p@ss:word",
		});
	});

	it.each([
		["https://nas/Media", "not_smb_address"],
		["afp://nas/Media", "not_smb_address"],
		["Z:\\Films", "not_smb_address"],
		["smb://", "invalid_address"],
		["my nas", "invalid_address"],
		["nas:0", "invalid_address"],
		["nas:70000", "invalid_address"],
	])("rejects %s with %s", (text, code) => {
		expect(() => parseSmbAddress(text)).toThrow(expect.objectContaining({ code }));
	});

	it("reads back every URL of formatSmbUrl", () => {
		const names = fc
			.string({ unit: "grapheme", minLength: 1 })
			.filter((name) => !/[/\\]/.test(name));
		const locations = fc.record({
			host: fc.constantFrom("nas.local", "fd00::1"),
			port: fc.constantFrom(445, 1445),
			shareName: names,
			directory: fc.array(names).map((segments) => segments.join("/")),
		});
		const property = fc.property(locations, (location) => {
			expect(parseSmbAddress(formatSmbUrl(location)).location).toEqual(location);
		});

		fc.assert(property, { seed: 445 });
	});
});

describe("parseAccountName", () => {
	it.each([
		["HOME\\sam", "sam", "HOME"],
		["HOME/sam", "sam", "HOME"],
		["HOME;sam", "sam", "HOME"],
		[".\\sam", "sam", ""],
		["sam@example.com", "sam@example.com", "DEFAULT"],
	])("splits %s", (accountName, username, domain) => {
		expect(parseAccountName(accountName, "DEFAULT")).toEqual({ username, domain });
	});
});
