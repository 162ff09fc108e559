/** SESSION_SETUP (MS-SMB2 2.2.5, 2.2.6 and 3.2.5.3). */
import { concatBytes } from "@noble/hashes/utils.js";
import { AppError, getErrorCode } from "~/models/app-error";
import type { CryptoPrimitives } from "~/services/crypto-primitives";
import type { SmbCredentials } from "~/services/smb-share";
import { answerNtlmChallenge, signNtlmMessage } from "../security/ntlm";
import { NTLM_NEGOTIATE_MESSAGE } from "../security/ntlm-messages";
import { createSessionSecurity } from "../security/session-security";
import {
	decodeResponseToken,
	encodeInitialToken,
	encodeResponseToken,
	MECHANISM_LIST,
} from "../security/spnego";
import type { SmbConnection, SmbExchange } from "./connection";
import { Dialect } from "./dialect";
import { Command, HEADER_BYTES, SESSION_ID_BYTES } from "./header";
import { type Negotiation, SIGNING_ENABLED, SIGNING_REQUIRED } from "./negotiate";
import { assertStatus, Status } from "./status";
import { encodeUint16, encodeUint32, encodeUint64 } from "./wire-format";

const REQUEST_STRUCTURE_SIZE = 25;
const REQUEST_BUFFER_OFFSET = HEADER_BYTES + 24;
const FLAG_IS_GUEST = 0x1;
const FLAG_IS_ANONYMOUS = 0x2;
const FLAG_ENCRYPT_DATA = 0x4;

const GUEST_ACCOUNT: SmbCredentials = { username: "guest", password: "", domain: "" };

export interface Handshake {
	connection: SmbConnection;
	crypto: CryptoPrimitives;
	negotiation: Negotiation;
}

interface Authentication {
	finalResponse: SmbExchange;
	/** Null for an anonymous session. */
	sessionKey: Uint8Array | null;
	/** The handshake's messages, without the final response. */
	preauthMessages: Uint8Array[];
}

/** Authenticates the connection. Every later message is signed or encrypted, except for a guest. */
export async function setUpSession(
	handshake: Handshake,
	credentials: SmbCredentials,
): Promise<void> {
	if (credentials.username !== "") {
		return authenticateUser(handshake, credentials);
	}
	// Windows and macOS have a guest account. Samba by default admits only anonymous guests.
	try {
		await authenticateUser(handshake, GUEST_ACCOUNT);
	} catch (error) {
		if (getErrorCode(error) !== "auth_failed") {
			throw error;
		}
		await authenticateUser(handshake, credentials);
	}
}

function isGuest({ username }: SmbCredentials): boolean {
	return username === "" || username.toLowerCase() === GUEST_ACCOUNT.username;
}

async function authenticateUser(handshake: Handshake, credentials: SmbCredentials): Promise<void> {
	const { connection, crypto, negotiation } = handshake;
	const { finalResponse, sessionKey, preauthMessages } = await exchangeTokens(
		handshake,
		credentials,
	);
	const sessionFlags = finalResponse.body.readUint16(2);
	if (sessionKey === null || sessionFlags & (FLAG_IS_GUEST | FLAG_IS_ANONYMOUS)) {
		// Accepting a guest session for a named user would hide a mistyped name and disable signing.
		if (!isGuest(credentials)) {
			throw new AppError("auth_failed", `User was mapped to a guest: sessionFlags=${sessionFlags}`);
		}
		return;
	}
	const { signer, cipher } = createSessionSecurity(crypto, {
		dialect: negotiation.dialect,
		cipherAlgorithm: negotiation.cipherAlgorithm,
		sessionId: connection.sessionId,
		sessionKey,
		preauthMessages,
	});
	if (finalResponse.isSigned || negotiation.dialect === Dialect.SMB_3_1_1) {
		signer.verifyMessage(finalResponse.message.bytes);
	}
	connection.signer = signer;
	connection.cipher = cipher;
	connection.isEncryptionRequired = (sessionFlags & FLAG_ENCRYPT_DATA) !== 0;
}

async function exchangeTokens(
	{ connection, crypto, negotiation }: Handshake,
	credentials: SmbCredentials,
): Promise<Authentication> {
	const securityMode = isGuest(credentials) ? SIGNING_ENABLED : SIGNING_ENABLED | SIGNING_REQUIRED;
	connection.sessionId = new Uint8Array(SESSION_ID_BYTES);
	const challenge = await sendToken(
		connection,
		securityMode,
		encodeInitialToken(NTLM_NEGOTIATE_MESSAGE),
	);
	assertStatus(challenge, Status.MORE_PROCESSING_REQUIRED);
	connection.sessionId = challenge.sessionId;

	const { message, sessionKey } = answerNtlmChallenge(crypto, credentials, readToken(challenge));
	const mechanismListMic = sessionKey && signNtlmMessage(crypto, sessionKey, MECHANISM_LIST);
	const finalResponse = await sendToken(
		connection,
		securityMode,
		encodeResponseToken(message, mechanismListMic),
	);
	assertStatus(finalResponse);
	return {
		finalResponse,
		sessionKey,
		preauthMessages: [
			...negotiation.messages,
			challenge.requestMessage,
			challenge.message.bytes,
			finalResponse.requestMessage,
		],
	};
}

function readToken({ body, message }: SmbExchange): Uint8Array {
	const bufferOffset = body.readUint16(4);
	const bufferBytes = body.readUint16(6);
	return decodeResponseToken(message.readBytes(bufferOffset, bufferBytes));
}

function sendToken(
	connection: SmbConnection,
	securityMode: number,
	token: Uint8Array,
): Promise<SmbExchange> {
	return connection.sendRequest({
		command: Command.SESSION_SETUP,
		encodeBody: () =>
			concatBytes(
				encodeUint16(REQUEST_STRUCTURE_SIZE),
				Uint8Array.of(0, securityMode), // Flags, SecurityMode
				encodeUint32(0), // Capabilities
				encodeUint32(0), // Channel
				encodeUint16(REQUEST_BUFFER_OFFSET),
				encodeUint16(token.length),
				encodeUint64(0), // PreviousSessionId
				token,
			),
	});
}
