/** MD4 (RFC 1320). NTLM hashes the password with it, and OpenSSL 3 omits it by default. */
import { concatBytes, rotl } from "@noble/hashes/utils.js";
import { createDataView } from "~/formats/binary";
import { encodeUint32, encodeUint64 } from "../protocol/wire-format";

type State = [number, number, number, number];

interface Round {
	mixWords(x: number, y: number, z: number): number;
	constant: number;
	shifts: number[];
	wordIndexes: number[];
}

const BLOCK_BYTES = 64;
const LENGTH_FIELD_BYTES = 8;
const INITIAL_STATE: State = [0x67452301, 0xefcdab89, 0x98badcfe, 0x10325476];
const ROUNDS: Round[] = [
	{
		mixWords: (x, y, z) => (x & y) | (~x & z),
		constant: 0,
		shifts: [3, 7, 11, 19],
		wordIndexes: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15],
	},
	{
		mixWords: (x, y, z) => (x & y) | (x & z) | (y & z),
		constant: 0x5a827999,
		shifts: [3, 5, 9, 13],
		wordIndexes: [0, 4, 8, 12, 1, 5, 9, 13, 2, 6, 10, 14, 3, 7, 11, 15],
	},
	{
		mixWords: (x, y, z) => x ^ y ^ z,
		constant: 0x6ed9eba1,
		shifts: [3, 9, 11, 15],
		wordIndexes: [0, 8, 4, 12, 2, 10, 6, 14, 1, 9, 5, 13, 3, 11, 7, 15],
	},
];

export function computeMd4(message: Uint8Array): Uint8Array {
	const blockCount = Math.ceil((message.length + 1 + LENGTH_FIELD_BYTES) / BLOCK_BYTES);
	const padded = new Uint8Array(blockCount * BLOCK_BYTES);
	padded.set([...message, 0x80]);
	padded.set(encodeUint64(message.length * 8), padded.length - LENGTH_FIELD_BYTES);

	let state = INITIAL_STATE;
	for (let offset = 0; offset < padded.length; offset += BLOCK_BYTES) {
		state = compressBlock(state, createDataView(padded.subarray(offset)));
	}
	return concatBytes(...state.map(encodeUint32));
}

function compressBlock(state: State, block: DataView): State {
	let [a, b, c, d] = state;
	for (const { mixWords, constant, shifts, wordIndexes } of ROUNDS) {
		for (const [step, wordIndex] of wordIndexes.entries()) {
			const sum = a + mixWords(b, c, d) + block.getUint32(wordIndex * 4, true) + constant;
			[a, b, c, d] = [d, rotl(sum >>> 0, shifts[step % shifts.length] ?? 0), b, c];
		}
	}
	return [(state[0] + a) >>> 0, (state[1] + b) >>> 0, (state[2] + c) >>> 0, (state[3] + d) >>> 0];
}
