import { AppError } from "~/models/app-error";
import type { TcpSocket } from "~/services/tcp-transport";
import type { Timer, TimerStarter } from "~/services/timer";
import { isEncryptedMessage, type MessageCipher } from "../security/encryption";
import type { MessageSigner } from "../security/signing";
import { BYTES_PER_CREDIT, CreditWindow } from "./credit-window";
import { encodeFrame, FrameDecoder } from "./framing";
import { decodeResponse, encodeRequest, SESSION_ID_BYTES, type SmbResponse } from "./header";
import { isSessionLost, Status } from "./status";
import { createProtocolError } from "./wire-format";

/** The longest wait for the next response while any request is outstanding. */
export const RESPONSE_TIMEOUT_MS = 15_000;
/** Routers and suspended phones drop idle connections silently, so an idle one is not reused. */
const IDLE_TIMEOUT_MS = 60_000;

export interface SmbRequest {
	command: number;
	/** The size of the data to request, if it can exceed one credit. */
	payloadBytes?: number;
	/** `payloadBytes` is the part of the requested size that the available credits cover. */
	encodeBody(payloadBytes: number): Uint8Array;
}

export interface SmbExchange extends SmbResponse {
	/** The request as sent, for the preauthentication hash. */
	requestMessage: Uint8Array;
}

interface QueuedRequest extends SmbRequest {
	resolve(exchange: SmbExchange): void;
	reject(error: unknown): void;
}

type SentRequest = QueuedRequest & Pick<SmbExchange, "requestMessage">;

/** Multiplexes the requests of one session and one tree connect over a socket (MS-SMB2 3.2). */
export class SmbConnection {
	// The handshake sets these as it proceeds.
	supportsMultiCredit = false;
	maxReadBytes = BYTES_PER_CREDIT;
	sessionId: Uint8Array = new Uint8Array(SESSION_ID_BYTES);
	treeId = 0;
	signer: MessageSigner | null = null;
	cipher: MessageCipher | null = null;
	isEncryptionRequired = false;

	private readonly credits = new CreditWindow();
	private readonly frameDecoder = new FrameDecoder();
	private readonly queuedRequests: QueuedRequest[] = [];
	private readonly sentRequests = new Map<number, SentRequest>();
	private timer: Timer | undefined;
	private isSocketOpen = true;

	constructor(
		private readonly socket: TcpSocket,
		private readonly startTimer: TimerStarter,
	) {
		socket.onData((chunk) => this.receiveChunk(chunk));
		socket.onClose(() => this.close());
	}

	isOpen(): boolean {
		return this.isSocketOpen;
	}

	/** Resolves with the final response, whatever its status. */
	sendRequest(request: SmbRequest): Promise<SmbExchange> {
		return new Promise((resolve, reject) => {
			if (!this.isSocketOpen) {
				throw createClosedError();
			}
			const wasIdle = this.isIdle();
			this.queuedRequests.push({ ...request, resolve, reject });
			if (wasIdle) {
				this.restartTimer();
			}
			this.flushQueue();
		});
	}

	/** Closes the socket and rejects every outstanding request with `error`. */
	close(error: unknown = createClosedError()): void {
		if (!this.isSocketOpen) {
			return;
		}
		this.isSocketOpen = false;
		this.timer?.cancel();
		this.socket.close();
		for (const request of [...this.sentRequests.values(), ...this.queuedRequests.splice(0)]) {
			request.reject(error);
		}
		this.sentRequests.clear();
	}

	private isIdle(): boolean {
		return this.queuedRequests.length === 0 && this.sentRequests.size === 0;
	}

	private restartTimer(): void {
		const timeoutMs = this.isIdle() ? IDLE_TIMEOUT_MS : RESPONSE_TIMEOUT_MS;
		this.timer?.cancel();
		this.timer = this.startTimer(
			() => this.close(new AppError("timeout", `No SMB response within timeoutMs=${timeoutMs}`)),
			timeoutMs,
		);
	}

	private flushQueue(): void {
		while (this.credits.hasCredits()) {
			const request = this.queuedRequests.shift();
			if (!request) {
				return;
			}
			this.writeRequest(request);
		}
	}

	private writeRequest(request: QueuedRequest): void {
		const reservation = this.credits.reserveCredits(request.payloadBytes ?? 0);
		// Encryption authenticates a message, so an encrypted one is not signed (3.2.4.1.1).
		const cipher = this.isEncryptionRequired ? this.cipher : null;
		const signer = cipher ? null : this.signer;
		const requestMessage = encodeRequest(
			{
				command: request.command,
				creditCharge: this.supportsMultiCredit ? reservation.creditCharge : 0,
				creditRequest: reservation.creditRequest,
				isSigned: signer !== null,
				messageId: reservation.messageId,
				treeId: this.treeId,
				sessionId: this.sessionId,
			},
			request.encodeBody(reservation.payloadBytes),
		);
		signer?.signMessage(requestMessage);
		this.sentRequests.set(reservation.messageId, { ...request, requestMessage });
		this.socket
			.write(encodeFrame(cipher?.encryptMessage(requestMessage) ?? requestMessage))
			.catch((cause) => this.close(createClosedError({ cause })));
	}

	private receiveChunk(chunk: Uint8Array): void {
		try {
			for (const message of this.frameDecoder.decodeChunk(chunk)) {
				this.receiveMessage(message);
			}
			this.flushQueue();
		} catch (error) {
			this.close(error);
		}
	}

	private receiveMessage(message: Uint8Array): void {
		const cipher = isEncryptedMessage(message) ? this.cipher : null;
		const response = decodeResponse(cipher?.decryptMessage(message) ?? message);
		const { command, messageId, status } = response;
		const request = this.sentRequests.get(messageId);
		if (request?.command !== command) {
			throw createProtocolError(`No request has messageId=${messageId} and command=${command}`);
		}
		if (isSessionLost(status)) {
			throw new AppError("unreachable", `SMB session ended with status=0x${status.toString(16)}`);
		}
		this.credits.addCredits(response.grantedCredits);
		// An interim response is unsigned and only grants credits (3.2.5.1.5).
		if (status === Status.PENDING) {
			return;
		}
		if (!cipher) {
			this.signer?.verifyMessage(message);
		}
		this.sentRequests.delete(messageId);
		this.restartTimer();
		request.resolve({ ...response, requestMessage: request.requestMessage });
	}
}

function createClosedError(options?: ErrorOptions): AppError {
	return new AppError("unreachable", "SMB connection is closed", options);
}
