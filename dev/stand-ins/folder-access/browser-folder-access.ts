import type { FolderAccess, FolderChild, GrantedFolder } from "~/services/folder-access";
import { createMemoryReader } from "~/services/memory-reader";
import { createTimeSlicer } from "~/services/time-slicer";
import { listLargeFolderFiles } from "../../sample-library/large-folder";
import { listSampleFolderFiles, type SampleFile } from "../../sample-library/sample-folder";
import { createBlobReader } from "../blob-reader";
import { pickDirectoryFiles, showFolderDialog } from "./folder-dialog";
import { indexSampleFiles } from "./index-sample-files";

/** A sample folder's name is also its bookmark. */
export const SAMPLE_FOLDER_NAME = "Videos";
export const LARGE_FOLDER_NAME = "Everything";

const LARGE_VIDEO_COUNT = 100_000;
const SAMPLE_LABEL = "Sample folder";
const COMPUTER_LABEL = "Folder on this computer…";

/**
 * Offers the sample folder or a directory of the tester's computer. The browser forgets
 * such a directory on reload, which the app sees as a revoked grant.
 */
export function createBrowserFolderAccess(hasFolderGrant: () => boolean): FolderAccess {
	const folders = new Map<string, { name: string; listFiles(): SampleFile[] }>([
		[SAMPLE_FOLDER_NAME, { name: SAMPLE_FOLDER_NAME, listFiles: listSampleFolderFiles }],
		[
			LARGE_FOLDER_NAME,
			{ name: LARGE_FOLDER_NAME, listFiles: () => listLargeFolderFiles(LARGE_VIDEO_COUNT) },
		],
	]);
	const childrenByUri = new Map<string, FolderChild[]>();
	/** Many sample files share one content URL. */
	const samplesByUri = new Map<string, Uint8Array>();
	const yieldIfDue = createTimeSlicer();

	async function resolveBookmark(bookmark: string): Promise<GrantedFolder> {
		const folder = folders.get(bookmark);
		if (!folder || !hasFolderGrant()) {
			throw new Error(`No grant exists for bookmark=${bookmark}`);
		}
		const rootUri = `folder://${bookmark}/`;
		if (!childrenByUri.has(rootUri)) {
			for (const [uri, children] of indexSampleFiles(rootUri, folder.listFiles())) {
				childrenByUri.set(uri, children);
			}
		}
		return { uri: rootUri, name: folder.name, bookmark };
	}

	async function pickComputerFolder(): Promise<string | null> {
		const files = await pickDirectoryFiles();
		const name = files[0]?.webkitRelativePath.split("/")[0];
		if (!name) {
			return null;
		}
		const bookmark = crypto.randomUUID();
		folders.set(bookmark, { name, listFiles: () => files.map(describePickedFile) });
		return bookmark;
	}

	return {
		async pickFolder() {
			const label = await showFolderDialog([SAMPLE_LABEL, COMPUTER_LABEL]);
			if (label === null) {
				return null;
			}
			const bookmark = label === SAMPLE_LABEL ? SAMPLE_FOLDER_NAME : await pickComputerFolder();
			return bookmark === null ? null : resolveBookmark(bookmark);
		},
		resolveBookmark,
		releaseBookmark: () => Promise.resolve(),
		async listChildren(directoryUri) {
			if (!hasFolderGrant()) {
				throw new Error(`No grant covers directoryUri=${directoryUri}`);
			}
			return childrenByUri.get(directoryUri) ?? [];
		},
		async openReader(fileUri) {
			// A file of the tester's computer can be too large for memory.
			if (fileUri.startsWith("blob:")) {
				return createBlobReader(await (await fetch(fileUri)).blob());
			}
			const bytes = samplesByUri.get(fileUri) ?? (await (await fetch(fileUri)).bytes());
			samplesByUri.set(fileUri, bytes);
			// Unlike a phone's file reads, reads from memory never return to the event loop.
			await yieldIfDue();
			return createMemoryReader(bytes);
		},
	};
}

function describePickedFile(file: File): SampleFile {
	return {
		path: file.webkitRelativePath.slice(file.webkitRelativePath.indexOf("/") + 1),
		contentUrl: URL.createObjectURL(file),
		modifiedAtMs: file.lastModified,
	};
}
