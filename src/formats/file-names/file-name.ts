const VIDEO_EXTENSIONS = new Set([
	"3g2",
	"3gp",
	"asf",
	"avi",
	"divx",
	"f4v",
	"flv",
	"m2ts",
	"m4v",
	"mkv",
	"mov",
	"mp4",
	"mpeg",
	"mpg",
	"mts",
	"ogm",
	"ogv",
	"rm",
	"rmvb",
	"ts",
	"vob",
	"webm",
	"wmv",
]);

export interface FileNameParts {
	stem: string;
	/** Lowercase and without the dot; empty if the name has none. */
	extension: string;
}

export function splitFileName(fileName: string): FileNameParts {
	const dotIndex = fileName.lastIndexOf(".");
	if (dotIndex <= 0) {
		return { stem: fileName, extension: "" };
	}
	return {
		stem: fileName.slice(0, dotIndex),
		extension: fileName.slice(dotIndex + 1).toLowerCase(),
	};
}

export function isVideoFileName(fileName: string): boolean {
	return VIDEO_EXTENSIONS.has(splitFileName(fileName).extension);
}
