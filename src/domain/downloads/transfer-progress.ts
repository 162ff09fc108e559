const SAMPLE_INTERVAL_MS = 500;
/** The weight of the newest sample in the exponential moving average of the rate. */
const SMOOTHING_FACTOR = 0.15;

export interface TransferProgress {
	bytesDone: number;
	/** Null until two samples exist. */
	bytesPerSec: number | null;
	sampledAtMs: number;
}

/** Returns `previous` itself if it is too recent to be replaced. */
export function sampleProgress(
	previous: TransferProgress | undefined,
	bytesDone: number,
	nowMs: number,
): TransferProgress {
	if (!previous || bytesDone < previous.bytesDone) {
		return { bytesDone, bytesPerSec: null, sampledAtMs: nowMs };
	}
	const elapsedMs = nowMs - previous.sampledAtMs;
	if (elapsedMs < SAMPLE_INTERVAL_MS) {
		return previous;
	}
	const latestRate = ((bytesDone - previous.bytesDone) * 1000) / elapsedMs;
	const averageRate = previous.bytesPerSec ?? latestRate;
	const bytesPerSec = averageRate + SMOOTHING_FACTOR * (latestRate - averageRate);
	return { bytesDone, bytesPerSec, sampledAtMs: nowMs };
}

/** Returns null while the rate or `bytesTotal` is unknown. */
export function estimateRemainingSec(
	{ bytesDone, bytesPerSec }: TransferProgress,
	bytesTotal: number | null,
): number | null {
	return bytesTotal && bytesPerSec ? Math.max(1, (bytesTotal - bytesDone) / bytesPerSec) : null;
}
