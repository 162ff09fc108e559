import { quickCryptoPrimitives as crypto } from "~/adapters/quick-crypto-primitives";
import type { AeadParameters } from "~/services/crypto-primitives";

// The library implements Node's API on the same OpenSSL.
jest.mock("react-native-quick-crypto", () => require("node:crypto"));

function formatHex(bytes: Uint8Array): string {
	return Buffer.from(bytes).toString("hex");
}

describe("quickCryptoPrimitives", () => {
	it("hashes the concatenation of its parts (RFC 1321 A.5)", () => {
		const digest = crypto.computeHash("md5", Buffer.from("a"), Buffer.from("bc"));

		expect(formatHex(digest)).toBe("900150983cd24fb0d6963f7d28e17f72");
	});

	it("computes an HMAC (RFC 2202 case 2)", () => {
		const digest = crypto.computeHmac(
			"md5",
			Buffer.from("Jefe"),
			Buffer.from("what do ya want for nothing?"),
		);

		expect(formatHex(digest)).toBe("750c783e6ab0b503eaa86e310a5db738");
	});

	it("computes a CBC-MAC without padding (RFC 4493 section 4)", () => {
		const key = Buffer.from("2b7e151628aed2a6abf7158809cf4f3c", "hex");

		expect(formatHex(crypto.computeCbcMac(key, new Uint8Array(16)))).toBe(
			"7df76b0c1ab899b33e42f047b91b546f",
		);
	});
});

describe.each([
	["aes-128-gcm", 12],
	["aes-128-ccm", 11],
] as const)("quickCryptoPrimitives with %s", (algorithm, nonceBytes) => {
	const plaintext = Buffer.from("message");
	const parameters: AeadParameters = {
		algorithm,
		key: crypto.createRandomBytes(16),
		nonce: crypto.createRandomBytes(nonceBytes),
		associatedData: Buffer.from("header"),
	};

	it("decrypts its own ciphertext", () => {
		const message = crypto.encryptAead(parameters, plaintext);

		expect(crypto.decryptAead(parameters, message)).toEqual(plaintext);
	});

	it("throws if the associated data differs", () => {
		const message = crypto.encryptAead(
			{ ...parameters, associatedData: Buffer.from("other") },
			plaintext,
		);

		expect(() => crypto.decryptAead(parameters, message)).toThrow("unable to authenticate");
	});
});
