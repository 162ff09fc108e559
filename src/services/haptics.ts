export interface Haptics {
	/** For a change of mode, such as the touch lock. */
	playImpact(): Promise<void>;
	/** For something that has been saved. */
	playSuccess(): Promise<void>;
}
