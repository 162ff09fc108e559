import type { PickedFile } from "~/services/file-picker";
import type { FileStorage, StoragePath, StoredFile } from "~/services/file-storage";
import type { ObservableStore } from "~/services/observable-store";
import type { RangeReader } from "~/services/range-reader";
import type { DeviceState } from "../servers/host-state";
import { createBlobReader } from "./blob-reader";

const LOW_FREE_SPACE_BYTES = 50_000_000;

/** Resolves once `public/storage-worker.js` answers this page's requests. */
export async function startStorageWorker(): Promise<void> {
	const { serviceWorker } = navigator;
	await serviceWorker.register("/storage-worker.js");
	const { active: worker } = await serviceWorker.ready;
	if (!serviceWorker.controller) {
		worker?.postMessage("claim");
		await new Promise((resolve) => serviceWorker.addEventListener("controllerchange", resolve));
	}
}

function ignoreNotFound(error: unknown): null {
	if (error instanceof DOMException && error.name === "NotFoundError") {
		return null;
	}
	throw error;
}

/** Keeps files in the browser's origin private file system, below `rootName`. */
export class BrowserFileStorage implements FileStorage {
	/** A browser cannot set a file's modification time. */
	private readonly touchTimesMs = new Map<StoragePath, number>();
	constructor(
		private readonly rootName: string,
		private readonly device: ObservableStore<DeviceState>,
	) {}

	getUri(path: StoragePath): string {
		return `${window.location.origin}/storage/${this.rootName}/${path}`;
	}

	async getFile(path: StoragePath): Promise<StoredFile | null> {
		const file = await this.openFile(path).catch(ignoreNotFound);
		return (
			file && {
				path,
				sizeBytes: file.size,
				modifiedAtMs: this.touchTimesMs.get(path) ?? file.lastModified,
			}
		);
	}

	async listFiles(directoryPath: StoragePath): Promise<StoredFile[]> {
		const directory = await this.getDirectory(directoryPath.split("/")).catch(ignoreNotFound);
		const files: (StoredFile | null)[] = [];
		for await (const child of directory?.values() ?? []) {
			const path: StoragePath = `${directoryPath}/${child.name}`;
			files.push(
				...(child.kind === "file" ? [await this.getFile(path)] : await this.listFiles(path)),
			);
		}
		return files.filter((file) => file !== null);
	}

	async openReader(path: StoragePath): Promise<RangeReader> {
		return createBlobReader(await this.openFile(path));
	}

	writeFile(path: StoragePath, bytes: Uint8Array): Promise<void> {
		return this.writeBlob(path, new Blob([bytes.slice()]));
	}

	async appendFile(path: StoragePath, bytes: Uint8Array): Promise<void> {
		const file = await this.openFile(path).catch(ignoreNotFound);
		await this.writeBlob(path, new Blob([file ?? "", bytes.slice()]));
	}

	async importFile({ uri }: PickedFile, path: StoragePath): Promise<void> {
		await this.writeBlob(path, await (await fetch(uri)).blob());
	}

	async touchFile(path: StoragePath): Promise<void> {
		this.touchTimesMs.set(path, Date.now());
	}

	async deletePath(path: StoragePath): Promise<void> {
		await this.locateEntry(path)
			.then(({ parent, name }) => parent.removeEntry(name, { recursive: true }))
			.catch(ignoreNotFound);
	}

	async deleteTemporaryCopy(uri: string): Promise<void> {
		URL.revokeObjectURL(uri);
	}

	async getFreeSpaceBytes(): Promise<number> {
		const { quota = 0, usage = 0 } = await navigator.storage.estimate();
		return this.device.getSnapshot().isLowOnSpace ? LOW_FREE_SPACE_BYTES : quota - usage;
	}

	private async writeBlob(path: StoragePath, blob: Blob): Promise<void> {
		const { parent, name } = await this.locateEntry(path, { create: true });
		const handle = await parent.getFileHandle(name, { create: true });
		await blob.stream().pipeTo(await handle.createWritable());
	}

	private async openFile(path: StoragePath): Promise<File> {
		const { parent, name } = await this.locateEntry(path);
		return (await parent.getFileHandle(name)).getFile();
	}

	private async locateEntry(
		path: StoragePath,
		options?: FileSystemGetDirectoryOptions,
	): Promise<{ parent: FileSystemDirectoryHandle; name: string }> {
		const segments = path.split("/");
		const name = segments.pop() ?? "";
		return { parent: await this.getDirectory(segments, options), name };
	}

	private async getDirectory(
		segments: string[],
		options?: FileSystemGetDirectoryOptions,
	): Promise<FileSystemDirectoryHandle> {
		let directory = await navigator.storage.getDirectory();
		for (const segment of [this.rootName, ...segments]) {
			directory = await directory.getDirectoryHandle(segment, options);
		}
		return directory;
	}
}
