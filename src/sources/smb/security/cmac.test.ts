import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { describe, expect, it } from "vitest";
import { nodeSmbPlatform } from "~test/fakes/node-smb-platform";
import { createCmac } from "./cmac";

const KEY = hexToBytes("2b7e151628aed2a6abf7158809cf4f3c");
const MESSAGE = hexToBytes(
	"6bc1bee22e409f96e93d7e117393172aae2d8a571e03ac9c9eb76fac45af8e5130c81c46a35ce411",
);

describe("createCmac", () => {
	it.each([
		[0, "bb1d6929e95937287fa37d129b756746"],
		[16, "070a16b46b4d4144f79bdd9dd04a287c"],
		[40, "dfa66747de9ae63030ca32611497c827"],
	])("matches RFC 4493 section 4 for %i bytes", (lengthBytes, expectedMac) => {
		const computeMac = createCmac(nodeSmbPlatform.crypto, KEY);

		expect(bytesToHex(computeMac(MESSAGE.subarray(0, lengthBytes)))).toBe(expectedMac);
	});
});
