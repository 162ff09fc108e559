import type { ContainerInfo } from "~/formats/containers/container-info";
import { readContainer } from "~/formats/containers/read-container";
import { readAndClose } from "~/services/range-reader";
import { openFileReader } from "~dev/node-file-reader";

interface ContainerReport extends ContainerInfo {
	/** Coded size of the first video track, before rotation. */
	width: number | null;
	height: number | null;
}

export async function inspectContainer(filePath: string): Promise<ContainerReport> {
	const info = await readAndClose(openFileReader(filePath), readContainer);
	if (!info) {
		throw new Error(`${filePath} has no complete MP4, MOV, Matroska or WebM header`);
	}
	const video = info.tracks.find((track) => track.type === "video");
	return { width: video?.width ?? null, height: video?.height ?? null, ...info };
}
