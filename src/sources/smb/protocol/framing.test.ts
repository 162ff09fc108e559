import { concatBytes } from "@noble/hashes/utils.js";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { encodeFrame, FrameDecoder } from "./framing";

describe("FrameDecoder", () => {
	it("returns the same messages for every chunk size", () => {
		const messageLists = fc.array(fc.uint8Array({ minLength: 1, maxLength: 300 }));
		const property = fc.property(
			messageLists,
			fc.integer({ min: 1, max: 400 }),
			(messages, chunkBytes) => {
				const stream = concatBytes(...messages.map(encodeFrame));
				const decoder = new FrameDecoder();
				const decodedMessages: Uint8Array[] = [];

				for (let offset = 0; offset < stream.length; offset += chunkBytes) {
					decodedMessages.push(
						...decoder.decodeChunk(stream.subarray(offset, offset + chunkBytes)),
					);
				}

				expect(decodedMessages).toEqual(messages);
			},
		);

		fc.assert(property, { seed: 445 });
	});

	it("skips a NetBIOS keep-alive", () => {
		const chunk = Uint8Array.of(0x85, 0, 0, 0, ...encodeFrame(Uint8Array.of(7)));

		expect(new FrameDecoder().decodeChunk(chunk)).toEqual([Uint8Array.of(7)]);
	});

	it("rejects an oversized frame from its prefix alone", () => {
		expect(() => new FrameDecoder().decodeChunk(Uint8Array.of(0, 0xff, 0xff, 0xff))).toThrow(
			"lengthBytes=16777215",
		);
	});
});
