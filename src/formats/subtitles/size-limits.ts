export const MAX_TEXT_SUBTITLE_SIZE_BYTES = 64 * 1024 * 1024;
export const MAX_PGS_SIZE_BYTES = 256 * 1024 * 1024;

export function getMaxTrackSizeBytes(format: string | null | undefined): number {
	return format === "pgs" ? MAX_PGS_SIZE_BYTES : MAX_TEXT_SUBTITLE_SIZE_BYTES;
}
