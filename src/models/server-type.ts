export const SERVER_TYPES = ["server_a", "server_b"] as const;

/** The `SourceType` of a media server. */
export type ServerType = (typeof SERVER_TYPES)[number];
