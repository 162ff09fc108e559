/** Where a player, image view or download reads from. It can hold secrets: never store or log it. */
export interface StreamLocation {
	url: string;
	headers?: Record<string, string>;
}
