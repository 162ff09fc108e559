/** The subtitle files that the user has added to one video. */
import {
	type AddedSubtitle,
	deleteAddedSubtitle,
	insertAddedSubtitle,
	listAddedSubtitles,
} from "~/database/subtitle-repository";
import { splitFileName } from "~/formats/file-names/file-name";
import { getSubtitleFormat, parseSubtitleTags } from "~/formats/file-names/subtitle-file-name";
import { getMaxTrackSizeBytes } from "~/formats/subtitles/size-limits";
import type { MediaItem } from "~/models/media-item";
import type { PickedFile } from "~/services/file-picker";
import type { StoragePath } from "~/services/file-storage";
import type { SubtitleTrack } from "~/services/subtitle-provider";
import type { AppContext } from "../app-context";
import { getAddedSubtitleDirectory } from "../sources/source-directories";
import { storePickedFile } from "./store-picked-file";
import { readStorableTrack } from "./subtitle-files";
import { closeTrackContent, openTrackContent } from "./track-content";

/** Earlier segments of a name such as `The.Man.2020.en.forced` are words of its title. */
const MAX_TAG_COUNT = 2;

export interface AddedTrack extends SubtitleTrack {
	storagePath: StoragePath;
}

export function isAddedTrack(track: SubtitleTrack): track is AddedTrack {
	return track.id === track.storagePath;
}

export async function listAddedTracks(context: AppContext, item: MediaItem): Promise<AddedTrack[]> {
	return (await listAddedSubtitles(context.database, item.id)).map(convertToTrack);
}

/** Copies `file` into the app. Throws `no_subtitles`, `too_large` or `unreadable_file`. */
export function addSubtitleFile(
	context: AppContext,
	item: MediaItem,
	file: PickedFile,
): Promise<AddedTrack> {
	const { database, fileStorage } = context;
	const path: StoragePath = `${getAddedSubtitleDirectory(item)}/${context.createUuid()}`;
	const format = getSubtitleFormat(file.name);
	const maxSizeBytes = getMaxTrackSizeBytes(format);

	return storePickedFile(context, { file, path, maxSizeBytes }, async () => {
		if (format !== "pgs") {
			await fileStorage.writeFile(
				path,
				await readStorableTrack(fileStorage.openReader(path), format),
			);
		}
		const content = await openTrackContent(await fileStorage.openReader(path), format);
		closeTrackContent(content);
		const subtitle = {
			filePath: path,
			mediaId: item.id,
			fileName: file.name,
			format: content.format,
		};
		await insertAddedSubtitle(database, subtitle);
		return convertToTrack(subtitle);
	});
}

export async function deleteAddedTrack(context: AppContext, track: AddedTrack): Promise<void> {
	await deleteAddedSubtitle(context.database, track.storagePath);
	await context.fileStorage.deletePath(track.storagePath);
}

function convertToTrack({ filePath, fileName, format }: AddedSubtitle): AddedTrack {
	const [, ...tags] = splitFileName(fileName).stem.split(/[._]/);
	const { language, isForced } = parseSubtitleTags(tags.slice(-MAX_TAG_COUNT).join("."));
	return {
		id: filePath,
		revision: "",
		fileName,
		isEmbedded: false,
		storagePath: filePath,
		renderer: "app",
		format,
		language,
		title: null,
		isForced,
		isDefault: false,
	};
}
