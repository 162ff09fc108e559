/** The permission that iOS and Android 17 require for connections to hosts on the LAN. */
export interface LocalNetworkPermission {
	/** Asks the user where the system has an API for that. Returns false if access is denied. */
	requestPermission(): Promise<boolean>;
	/**
	 * iOS prompts on the first connection, which fails meanwhile.
	 * Resolves true when that prompt closes, and false at once if none is open.
	 */
	waitForOpenPrompt(): Promise<boolean>;
}
