/** Little-endian fields and UTF-16LE text, as MS-SMB2 and MS-NLMP use them. */
import { createDataView } from "~/formats/binary";
import { AppError } from "~/models/app-error";

export const NO_BYTES: Uint8Array = new Uint8Array(0);

// A FILETIME counts 100 ns intervals since 1601 (MS-DTYP 2.3.3).
const FILETIME_TICKS_PER_MS = 10_000;
const FILETIME_EPOCH_MS = Date.UTC(1601, 0, 1);

export function createProtocolError(message: string, options?: ErrorOptions): AppError {
	return new AppError("invalid_response", message, options);
}

export function encodeUint16(value: number): Uint8Array {
	return Uint8Array.of(value, value >>> 8);
}

export function encodeUint32(value: number): Uint8Array {
	return Uint8Array.of(value, value >>> 8, value >>> 16, value >>> 24);
}

export function encodeUint64(value: number): Uint8Array {
	return Uint8Array.of(
		...encodeUint32(value % 2 ** 32),
		...encodeUint32(Math.floor(value / 2 ** 32)),
	);
}

export function encodeFileTime(timeMs: number): Uint8Array {
	return encodeUint64((timeMs - FILETIME_EPOCH_MS) * FILETIME_TICKS_PER_MS);
}

export function encodeAscii(text: string): Uint8Array {
	return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** Keeps unpaired surrogates, which are legal in NTFS names and must reach the server unchanged. */
export function encodeUtf16(text: string): Uint8Array {
	const bytes = new Uint8Array(text.length * 2);
	const view = createDataView(bytes);
	for (let index = 0; index < text.length; index++) {
		view.setUint16(index * 2, text.charCodeAt(index), true);
	}
	return bytes;
}

/** Takes the same time wherever the arrays differ, so it is safe for signatures. */
export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
	const difference = first.reduce((bits, byte, index) => bits | (byte ^ (second[index] ?? 0)), 0);
	return difference === 0 && first.length === second.length;
}

/** Reads the fields of a received message. A field outside the message is a protocol error. */
export class FieldReader {
	private readonly view: DataView;

	constructor(readonly bytes: Uint8Array) {
		this.view = createDataView(bytes);
	}

	readUint8(offset: number): number {
		this.checkBounds(offset, 1);
		return this.view.getUint8(offset);
	}

	readUint16(offset: number): number {
		this.checkBounds(offset, 2);
		return this.view.getUint16(offset, true);
	}

	readUint32(offset: number): number {
		this.checkBounds(offset, 4);
		return this.view.getUint32(offset, true);
	}

	/** Exact up to 2^53. */
	readUint64(offset: number): number {
		return this.readUint32(offset) + this.readUint32(offset + 4) * 2 ** 32;
	}

	readFileTimeMs(offset: number): number {
		return Math.round(this.readUint64(offset) / FILETIME_TICKS_PER_MS) + FILETIME_EPOCH_MS;
	}

	readBytes(offset: number, lengthBytes: number): Uint8Array {
		this.checkBounds(offset, lengthBytes);
		return this.bytes.subarray(offset, offset + lengthBytes);
	}

	readUtf16(offset: number, lengthBytes: number): string {
		this.checkBounds(offset, lengthBytes);
		let text = "";
		for (let index = 0; index + 1 < lengthBytes; index += 2) {
			text += String.fromCharCode(this.view.getUint16(offset + index, true));
		}
		return text;
	}

	private checkBounds(offset: number, lengthBytes: number): void {
		if (offset + lengthBytes > this.bytes.length) {
			throw createProtocolError(
				`Field at offset=${offset} with lengthBytes=${lengthBytes} exceeds sizeBytes=${this.bytes.length}`,
			);
		}
	}
}
