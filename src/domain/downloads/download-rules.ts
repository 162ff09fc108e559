import type { Settings } from "~/database/settings-repository";
import type { NetworkState } from "~/services/network-monitor";

const RESERVED_SPACE_BYTES = 200_000_000;
/** Below the reserve, so that a transfer that was allowed to start is not stopped by its extras. */
const MIN_FREE_SPACE_BYTES = RESERVED_SPACE_BYTES / 2;

/** The partial file counts as free space, because it is part of `bytesTotal`. */
export function hasSpaceToStart(freeBytes: number, bytesDone: number, bytesTotal: number): boolean {
	return freeBytes + bytesDone > bytesTotal + RESERVED_SPACE_BYTES;
}

/** Stops a transfer before the disk is so full that the database cannot record the failure. */
export function hasSpaceToContinue(freeBytes: number): boolean {
	return freeBytes >= MIN_FREE_SPACE_BYTES;
}

/** Returns the network that transfers have to wait for, or null if they may run. */
export function getAwaitedNetwork(
	{ isConnected, isWifi }: NetworkState,
	{ downloadOnWifiOnly }: Pick<Settings, "downloadOnWifiOnly">,
): "wifi" | "any" | null {
	if (downloadOnWifiOnly) {
		return isConnected && isWifi ? null : "wifi";
	}
	return isConnected ? null : "any";
}
