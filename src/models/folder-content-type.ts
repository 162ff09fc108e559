export const FOLDER_CONTENT_TYPES = ["automatic", "movies", "series", "home_videos"] as const;

/** How the videos below a folder are classified. `automatic` inherits from the parent folder. */
export type FolderContentType = (typeof FOLDER_CONTENT_TYPES)[number];
