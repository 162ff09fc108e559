/** One credit pays for this much payload (MS-SMB2 3.1.5.2). */
export const BYTES_PER_CREDIT = 65_536;

const TARGET_CREDIT_COUNT = 256;

export interface CreditReservation {
	messageId: number;
	creditCharge: number;
	creditRequest: number;
	payloadBytes: number;
}

/** Tracks the message ids that the server has granted (MS-SMB2 3.2.4.1.2 and 3.2.4.1.3). */
export class CreditWindow {
	private availableCount = 1;
	private nextMessageId = 0;

	hasCredits(): boolean {
		return this.availableCount > 0;
	}

	addCredits(grantedCount: number): void {
		this.availableCount += grantedCount;
	}

	/**
	 * Reserves as much of `requestedBytes` as the available credits cover. Waiting for all of it
	 * would deadlock on a server whose window is smaller than the request.
	 */
	reserveCredits(requestedBytes: number): CreditReservation {
		const requiredCount = Math.max(1, Math.ceil(requestedBytes / BYTES_PER_CREDIT));
		const creditCharge = Math.min(requiredCount, this.availableCount);
		const messageId = this.nextMessageId;
		this.availableCount -= creditCharge;
		this.nextMessageId += creditCharge;
		return {
			messageId,
			creditCharge,
			creditRequest: Math.max(creditCharge, TARGET_CREDIT_COUNT - this.availableCount),
			payloadBytes: Math.min(requestedBytes, creditCharge * BYTES_PER_CREDIT),
		};
	}
}
