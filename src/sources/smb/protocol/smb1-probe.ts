import { concatBytes } from "@noble/hashes/utils.js";
import type { TcpSocket } from "~/services/tcp-transport";
import type { TimerStarter } from "~/services/timer";
import { encodeFrame, FrameDecoder } from "./framing";
import { encodeAscii, encodeUint16, encodeUint32, FieldReader } from "./wire-format";

const PROTOCOL_ID = 0x424d53ff;
const COMMAND_NEGOTIATE = 0x72;
const HEADER_BYTES = 32;
const DIALECT_INDEX_OFFSET = HEADER_BYTES + 1;
const DIALECT_LIST = encodeAscii("\x02NT LM 0.12\0");
const PROBE_TIMEOUT_MS = 3000;

/**
 * Sends an SMB1 NEGOTIATE (MS-CIFS 2.2.4.52) and closes `socket`. An SMB1-only server drops a
 * connection that starts with SMB2, and only this distinguishes it from a network failure.
 */
export async function probeSmb1Support(
	socket: TcpSocket,
	startTimer: TimerStarter,
): Promise<boolean> {
	const timer = startTimer(() => socket.close(), PROBE_TIMEOUT_MS);
	try {
		const [response] = await Promise.all([
			receiveMessage(socket),
			socket.write(encodeFrame(encodeNegotiateRequest())),
		]);
		return (
			response.readUint32(0) === PROTOCOL_ID && response.readUint16(DIALECT_INDEX_OFFSET) === 0
		);
	} catch {
		return false;
	} finally {
		timer.cancel();
		socket.close();
	}
}

function encodeNegotiateRequest(): Uint8Array {
	const header = new Uint8Array(HEADER_BYTES);
	header.set([...encodeUint32(PROTOCOL_ID), COMMAND_NEGOTIATE]);
	return concatBytes(
		header,
		Uint8Array.of(0), // WordCount
		encodeUint16(DIALECT_LIST.length),
		DIALECT_LIST,
	);
}

function receiveMessage(socket: TcpSocket): Promise<FieldReader> {
	const frameDecoder = new FrameDecoder();
	return new Promise((resolve, reject) => {
		socket.onClose(() => reject(new Error("Socket closed before the SMB1 response")));
		socket.onData((chunk) => {
			try {
				const [message] = frameDecoder.decodeChunk(chunk);
				if (message) {
					resolve(new FieldReader(message));
				}
			} catch (error) {
				reject(error);
			}
		});
	});
}
