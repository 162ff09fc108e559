import { bytesToHex } from "@noble/hashes/utils.js";
import { describe, expect, it } from "vitest";
import { encodeAscii } from "../protocol/wire-format";
import { computeMd4 } from "./md4";

describe("computeMd4", () => {
	it.each([
		["", "31d6cfe0d16ae931b73c59d7e0c089c0"],
		["abc", "a448017aaf21d8525fc10ae87aa6729d"],
		[
			"ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789",
			"043f8582f241db351ce627e153e7f0e4",
		],
		["1234567890".repeat(8), "e33b4ddc9c38f2199c3e7b164fcc0536"],
	])("matches RFC 1320 A.5 for %j", (message, expectedDigest) => {
		expect(bytesToHex(computeMd4(encodeAscii(message)))).toBe(expectedDigest);
	});
});
