/** Direct TCP transport (MS-SMB2 2.1): a zero byte and a 24-bit big-endian length precede a message. */
import { createDataView } from "~/formats/binary";
import { createProtocolError } from "./wire-format";

const PREFIX_BYTES = 4;
/** Twice the largest response that this client requests. It also rejects a nonzero first byte. */
const MAX_MESSAGE_BYTES = 2 * 1024 * 1024;
/** Samba sends this NetBIOS packet on idle connections (RFC 1002 4.3.7). */
const KEEP_ALIVE_PREFIX = 0x85000000;

export function encodeFrame(message: Uint8Array): Uint8Array {
	const frame = new Uint8Array(PREFIX_BYTES + message.length);
	createDataView(frame).setUint32(0, message.length);
	frame.set(message, PREFIX_BYTES);
	return frame;
}

/** Reassembles messages from TCP chunks, copying each byte once. */
export class FrameDecoder {
	private buffer = new Uint8Array(PREFIX_BYTES);
	private filledBytes = 0;
	private isReadingPrefix = true;

	/** Returns the messages that `chunk` completes. */
	decodeChunk(chunk: Uint8Array): Uint8Array[] {
		const messages: Uint8Array[] = [];
		for (let offset = 0; offset < chunk.length;) {
			const part = chunk.subarray(offset, offset + this.buffer.length - this.filledBytes);
			this.buffer.set(part, this.filledBytes);
			this.filledBytes += part.length;
			offset += part.length;
			if (this.filledBytes < this.buffer.length) {
				break;
			}
			if (this.isReadingPrefix) {
				this.startMessage(createDataView(this.buffer).getUint32(0));
			} else {
				messages.push(this.buffer);
				this.startPrefix();
			}
		}
		return messages;
	}

	private startPrefix(): void {
		this.buffer = new Uint8Array(PREFIX_BYTES);
		this.filledBytes = 0;
		this.isReadingPrefix = true;
	}

	private startMessage(prefix: number): void {
		if (prefix === KEEP_ALIVE_PREFIX) {
			this.startPrefix();
			return;
		}
		if (prefix === 0 || prefix > MAX_MESSAGE_BYTES) {
			throw createProtocolError(`Frame has invalid lengthBytes=${prefix}`);
		}
		this.buffer = new Uint8Array(prefix);
		this.filledBytes = 0;
		this.isReadingPrefix = false;
	}
}
