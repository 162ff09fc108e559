/** AES-128-CMAC (RFC 4493) on top of native CBC, since react-native-quick-crypto has no CMAC. */
import type { CryptoPrimitives } from "~/services/crypto-primitives";

const BLOCK_BYTES = 16;
const REDUCTION_POLYNOMIAL = 0x87;
const HIGH_BIT = 0x80;

export type MacFunction = (message: Uint8Array) => Uint8Array;

export function createCmac(crypto: CryptoPrimitives, key: Uint8Array): MacFunction {
	const completeBlockSubkey = doubleBlock(crypto.computeCbcMac(key, new Uint8Array(BLOCK_BYTES)));
	const paddedBlockSubkey = doubleBlock(completeBlockSubkey);

	return (message) => {
		const lastBlockOffset = Math.max(0, Math.ceil(message.length / BLOCK_BYTES) - 1) * BLOCK_BYTES;
		const remainder = message.subarray(lastBlockOffset);
		const lastBlock =
			remainder.length === BLOCK_BYTES
				? xorBlock(completeBlockSubkey, remainder)
				: xorBlock(paddedBlockSubkey, Uint8Array.of(...remainder, HIGH_BIT));
		return crypto.computeCbcMac(key, message.subarray(0, lastBlockOffset), lastBlock);
	};
}

/** Pads `operand` with zeros to the length of `block`. */
function xorBlock(block: Uint8Array, operand: Uint8Array): Uint8Array {
	return block.map((byte, index) => byte ^ (operand[index] ?? 0));
}

/** Multiplies by 2 in GF(2^128) (RFC 4493 2.3). */
function doubleBlock(block: Uint8Array): Uint8Array {
	const reduction = (block[0] ?? 0) & HIGH_BIT ? REDUCTION_POLYNOMIAL : 0;
	return block.map((byte, index) => {
		const nextByte = block[index + 1];
		return (byte << 1) ^ (nextByte === undefined ? reduction : nextByte >>> 7);
	});
}
