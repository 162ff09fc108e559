export interface PlaybackProgress {
	positionSec: number;
	completed: boolean;
	/** The time of viewing, which decides conflicts with a server. */
	lastPlayedAt: Date;
}

export interface PlaybackState extends PlaybackProgress {
	mediaId: string;
	startedAt: Date;
	syncPending: boolean;
	/** Set by Remove from Continue, and cleared by further playback. */
	isDismissed: boolean;
}
