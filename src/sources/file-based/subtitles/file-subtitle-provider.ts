import type { FileTree } from "~/services/file-tree";
import { EMPTY_SUBTITLE_LISTING, type SubtitleProvider } from "~/services/subtitle-provider";
import { getFilePath, isStrmPath } from "../tree-path";
import { createEmbeddedSubtitleProvider } from "./embedded-subtitle-provider";
import { listSidecarTracks } from "./sidecar-tracks";

/** Offers the subtitle files beside a video, then the tracks inside it. */
export function createFileSubtitleProvider(fileTree: FileTree): SubtitleProvider {
	const embeddedProvider = createEmbeddedSubtitleProvider(({ item, signal }) =>
		fileTree.openReader(getFilePath(item), signal),
	);
	return {
		...embeddedProvider,
		async listSubtitles(request) {
			const path = getFilePath(request.item);
			const [sidecarTracks, { tracks, fonts }] = await Promise.all([
				listSidecarTracks(fileTree, path, request.signal),
				isStrmPath(path) ? EMPTY_SUBTITLE_LISTING : embeddedProvider.listSubtitles(request),
			]);
			return { tracks: [...sidecarTracks, ...tracks], fonts };
		},
		openTrack: (track, request) =>
			track.isEmbedded
				? embeddedProvider.openTrack(track, request)
				: fileTree.openReader(track.id, request.signal),
	};
}
