import type { ServerType } from "~/models/server-type";
import type { Delivery } from "~/services/media-stream";

/** Everything in which Jellyfin and Emby differ. */
export interface Dialect {
	/** `{userId}` and `{itemId}` are filled in by `ServerApi`. */
	routes: Record<"libraries" | "items" | "item" | "userData" | "played", string>;
	/** Carries the token in a URL that a player opens. */
	tokenParameter: string;
	/** Carries the token in addition to `Authorization`. */
	tokenHeader: string | null;
	listQuery: Record<string, string | boolean>;
	/** Fields that list rows omit unless they are named. */
	metadataFields: string[];
	progressFields: string[];
	/** Whether an item's id is also the id of its first version. */
	usesItemIdAsVersionId: boolean;
	/** The flag of a version whose original bytes the player can stream. */
	originalFlag: "SupportsDirectPlay" | "SupportsDirectStream";
	segmentContainers: Record<"fmp4" | "ts", string>;
	hasVideoRangeType: boolean;
	/** Whether an unknown codec tag may fail a condition. Only Jellyfin is known to copy the video then. */
	requiresCodecTag: boolean;
	playMethods: Record<Delivery, string>;
	hasProgressEventName: boolean;
	markerSource: "media_segments" | "chapters";
	timeThumbFormat: "trickplay" | "bif";
	/** Whether a PGS track can be requested as a `.sup` file. */
	extractsPgs: boolean;
	/** Follows the index in the route of an attachment. */
	attachmentRouteSuffix: string;
}

const JELLYFIN: Dialect = {
	routes: {
		libraries: "/UserViews?UserId={userId}",
		items: "/Items?UserId={userId}",
		item: "/Items/{itemId}?UserId={userId}",
		userData: "/UserItems/{itemId}/UserData?UserId={userId}",
		played: "/UserPlayedItems/{itemId}?UserId={userId}",
	},
	tokenParameter: "ApiKey",
	tokenHeader: null,
	listQuery: { ExcludeLocationTypes: "Virtual", EnableTotalRecordCount: false },
	metadataFields: [],
	progressFields: [],
	usesItemIdAsVersionId: true,
	originalFlag: "SupportsDirectPlay",
	segmentContainers: { fmp4: "mp4", ts: "ts" },
	hasVideoRangeType: true,
	requiresCodecTag: true,
	playMethods: { original: "DirectPlay", remux: "DirectStream", transcode: "Transcode" },
	hasProgressEventName: false,
	markerSource: "media_segments",
	timeThumbFormat: "trickplay",
	extractsPgs: true,
	attachmentRouteSuffix: "",
};

const EMBY: Dialect = {
	routes: {
		libraries: "/Users/{userId}/Views",
		items: "/Users/{userId}/Items",
		item: "/Users/{userId}/Items/{itemId}",
		userData: "/Users/{userId}/Items/{itemId}/UserData",
		played: "/Users/{userId}/PlayedItems/{itemId}",
	},
	tokenParameter: "api_key",
	tokenHeader: "X-Emby-Token",
	listQuery: { GroupItemsIntoCollections: false },
	metadataFields: ["ProductionYear", "AlternateMediaSources"],
	progressFields: ["UserDataLastPlayedDate"],
	usesItemIdAsVersionId: false,
	// Emby's "direct play" means opening the file's path without the server.
	originalFlag: "SupportsDirectStream",
	segmentContainers: { fmp4: "m4s,ts", ts: "ts" },
	hasVideoRangeType: false,
	requiresCodecTag: false,
	playMethods: { original: "DirectStream", remux: "Transcode", transcode: "Transcode" },
	hasProgressEventName: true,
	markerSource: "chapters",
	timeThumbFormat: "bif",
	extractsPgs: false,
	attachmentRouteSuffix: "/Stream",
};

export const DIALECTS: Record<ServerType, Dialect> = { server_a: JELLYFIN, server_b: EMBY };
