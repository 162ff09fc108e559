/** Parses EBML elements in memory (RFC 8794). `parent` is the payload of a master element. */
import { createDataView } from "~/formats/binary";
import type { ByteRange } from "../byte-range";
import { decodeString } from "../container-string";

const MAX_ID_BYTES = 4;
/** Bounds the allocation for a corrupt payload that reads as a run of empty elements. */
const MAX_CHILD_COUNT = 200_000;
const NO_BYTES = new Uint8Array(0);

/** The offsets are those of the element's payload. */
export interface EbmlElement extends ByteRange {
	id: number;
	/** Live recordings omit the size of their Segment and Clusters. */
	isSizeUnknown: boolean;
}

export interface VariableInteger {
	value: number;
	lengthBytes: number;
	/** Whether all bits of `value` are set. */
	isReserved: boolean;
}

/** The count of leading zero bits encodes the length: RFC 8794, section 4. */
export function parseVariableInteger(bytes: Uint8Array, offset: number): VariableInteger | null {
	const firstByte = bytes[offset] ?? 0;
	const lengthBytes = Math.clz32(firstByte) - 23;
	if (firstByte === 0 || offset + lengthBytes > bytes.length) {
		return null;
	}
	const valueMask = 0xff >> lengthBytes;
	let value = firstByte & valueMask;
	let isReserved = value === valueMask;
	for (let index = offset + 1; index < offset + lengthBytes; index++) {
		value = value * 256 + (bytes[index] ?? 0);
		isReserved &&= bytes[index] === 0xff;
	}
	return { value, lengthBytes, isReserved };
}

/** Parses the header at `offset`. The payload can extend beyond `bytes`. */
export function parseElementHeader(bytes: Uint8Array, offset: number): EbmlElement | null {
	const id = parseVariableInteger(bytes, offset);
	const size = id && parseVariableInteger(bytes, offset + id.lengthBytes);
	if (!id || !size || id.lengthBytes > MAX_ID_BYTES) {
		return null;
	}
	const startOffset = offset + id.lengthBytes + size.lengthBytes;
	return {
		// An ID is written with its length marker bit.
		id: id.value | (1 << (7 * id.lengthBytes)),
		startOffset,
		endOffset: startOffset + size.value,
		isSizeUnknown: size.isReserved,
	};
}

/** Returns the payloads of the children with `id`. Stops at a malformed element. */
export function findChildren(
	parent: Uint8Array,
	id: number,
	maxCount = MAX_CHILD_COUNT,
): Uint8Array[] {
	const payloads: Uint8Array[] = [];
	let element = parseElementHeader(parent, 0);
	while (element && element.endOffset <= parent.length && payloads.length < maxCount) {
		if (element.id === id) {
			payloads.push(parent.subarray(element.startOffset, element.endOffset));
		}
		element = parseElementHeader(parent, element.endOffset);
	}
	return payloads;
}

/** Returns no bytes if the child is absent. */
export function findChild(parent: Uint8Array, id: number): Uint8Array {
	return findChildren(parent, id, 1)[0] ?? NO_BYTES;
}

export function parseUint(payload: Uint8Array): number | null {
	const isValid = payload.length >= 1 && payload.length <= 8;
	return isValid ? payload.reduce((value, byte) => value * 256 + byte, 0) : null;
}

export function findUint(parent: Uint8Array, id: number): number | null {
	return parseUint(findChild(parent, id));
}

export function findFloat(parent: Uint8Array, id: number): number | null {
	const view = createDataView(findChild(parent, id));
	if (view.byteLength !== 4 && view.byteLength !== 8) {
		return null;
	}
	const value = view.byteLength === 4 ? view.getFloat32(0) : view.getFloat64(0);
	return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : null;
}

export function findString(parent: Uint8Array, id: number): string | null {
	return decodeString(findChild(parent, id)) || null;
}
