import type { MediaItem } from "~/models/media-item";

/** Returns the `FileTree` path of the entry `name` in `directoryPath`. */
export function joinTreePath(directoryPath: string, name: string): string {
	return directoryPath === "" ? name : `${directoryPath}/${name}`;
}

/** True for a text file that holds the address of a video. */
export function isStrmPath(path: string): boolean {
	return /\.strm$/i.test(path);
}

export function splitTreePath(path: string): { directoryPath: string; name: string } {
	const slashIndex = path.lastIndexOf("/");
	return {
		directoryPath: path.slice(0, Math.max(0, slashIndex)),
		name: path.slice(slashIndex + 1),
	};
}

export function getFilePath(item: MediaItem): string {
	if (item.path === null) {
		throw new Error(`Media item id=${item.id} has no path`);
	}
	return item.path;
}
