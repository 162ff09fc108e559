import { AppError } from "./app-error";

/** Throws `too_large` if `sizeBytes` exceeds `maxSizeBytes`. */
export function assertSizeWithinLimit(sizeBytes: number, maxSizeBytes: number): void {
	if (sizeBytes > maxSizeBytes) {
		throw new AppError("too_large", `sizeBytes=${sizeBytes} exceeds maxSizeBytes=${maxSizeBytes}`);
	}
}
