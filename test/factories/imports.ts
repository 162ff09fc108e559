import { importFiles } from "~/domain/imports/import-files";
import type { MediaItem } from "~/models/media-item";
import type { PickedFile } from "~/services/file-picker";
import type { FakeServices } from "../fakes/fake-services";
import type { TestContext } from "./context";
import { createMp4 } from "./mp4";
import { listStoredVideos } from "./stored-items";

export function createPickedFile(
	services: FakeServices,
	name: string,
	bytes: Uint8Array = createMp4(),
): PickedFile {
	const uri = `picked://${services.createUuid()}`;
	services.fileStorage.pickedFiles.set(uri, bytes);
	return { uri, name, sizeBytes: bytes.length, isTemporaryCopy: false };
}

/** Imports one video through the app's own workflow and returns its item. */
export async function importVideo(
	context: TestContext,
	options: { name?: string; durationSec?: number; bytes?: Uint8Array } = {},
): Promise<MediaItem> {
	const { name = "Beach.mp4", durationSec, bytes = createMp4({ durationSec }) } = options;
	await importFiles(context, {
		files: [createPickedFile(context, name, bytes)],
		sourceName: "Imported",
	});
	const item = (await listStoredVideos(context)).find(({ path }) => path === name);
	if (!item) {
		throw new Error(`Importing name=${name} stored no item`);
	}
	return item;
}
