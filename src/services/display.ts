/** `sensor` follows the device, within the user's system rotation lock. */
export type OrientationMode = "portrait" | "landscape" | "sensor";

export interface Display {
	setOrientation(mode: OrientationMode): Promise<void>;
	/** Returns a level from 0 to 1. */
	getBrightness(): Promise<number>;
	/** Overrides the system's brightness until `restoreBrightness`. */
	setBrightness(level: number): Promise<void>;
	/** Does nothing unless `setBrightness` was called. */
	restoreBrightness(): Promise<void>;
}
