/** Message signatures (MS-SMB2 3.1.4.1 and 3.1.5.1). */
import { SIGNATURE_BYTES, SIGNATURE_OFFSET } from "../protocol/header";
import { areBytesEqual, createProtocolError } from "../protocol/wire-format";
import type { MacFunction } from "./cmac";

/** Both methods overwrite the message's Signature field, which avoids copying the payload. */
export interface MessageSigner {
	signMessage(message: Uint8Array): void;
	/** Throws if the signature is wrong or absent. */
	verifyMessage(message: Uint8Array): void;
}

export function createMessageSigner(computeMac: MacFunction): MessageSigner {
	function signMessage(message: Uint8Array): void {
		const signatureField = getSignatureField(message).fill(0);
		signatureField.set(computeMac(message).subarray(0, SIGNATURE_BYTES));
	}

	function verifyMessage(message: Uint8Array): void {
		const receivedSignature = Uint8Array.from(getSignatureField(message));
		signMessage(message);
		if (!areBytesEqual(receivedSignature, getSignatureField(message))) {
			throw createProtocolError(`Response of sizeBytes=${message.length} has an invalid signature`);
		}
	}

	return { signMessage, verifyMessage };
}

function getSignatureField(message: Uint8Array): Uint8Array {
	return message.subarray(SIGNATURE_OFFSET, SIGNATURE_OFFSET + SIGNATURE_BYTES);
}
