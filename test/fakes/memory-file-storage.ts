import type { PickedFile } from "~/services/file-picker";
import type { FileStorage, StoragePath, StoredFile } from "~/services/file-storage";
import { createMemoryReader } from "~/services/memory-reader";
import type { RangeReader } from "~/services/range-reader";

export class MemoryFileStorage implements FileStorage {
	readonly files = new Map<StoragePath, StoredFile & { bytes: Uint8Array }>();
	/** The contents of picked files, by URI. */
	readonly pickedFiles = new Map<string, Uint8Array>();
	rootUri = "file:///container";
	freeSpaceBytes = 64e9;

	getUri(path: StoragePath): string {
		return `${this.rootUri}/${path}`;
	}

	async getFile(path: StoragePath): Promise<StoredFile | null> {
		return this.files.get(path) ?? null;
	}

	async listFiles(directoryPath: StoragePath): Promise<StoredFile[]> {
		return [...this.files.values()].filter((file) => file.path.startsWith(`${directoryPath}/`));
	}

	async openReader(path: StoragePath): Promise<RangeReader> {
		const file = this.files.get(path);
		if (!file) {
			throw new Error(`No file exists at path=${path}`);
		}
		return createMemoryReader(file.bytes);
	}

	async writeFile(path: StoragePath, bytes: Uint8Array): Promise<void> {
		this.files.set(path, { path, bytes, sizeBytes: bytes.length, modifiedAtMs: Date.now() });
	}

	appendFile(path: StoragePath, bytes: Uint8Array): Promise<void> {
		const existingBytes = this.files.get(path)?.bytes ?? new Uint8Array();
		return this.writeFile(path, new Uint8Array(Buffer.concat([existingBytes, bytes])));
	}

	async importFile({ uri }: PickedFile, path: StoragePath): Promise<void> {
		const bytes = this.pickedFiles.get(uri);
		if (!bytes) {
			throw new Error(`No picked file exists at uri=${uri}`);
		}
		await this.writeFile(path, bytes);
	}

	async touchFile(path: StoragePath): Promise<void> {
		const file = this.files.get(path);
		if (file) {
			file.modifiedAtMs = Date.now();
		}
	}

	async deletePath(path: StoragePath): Promise<void> {
		this.files.delete(path);
		for (const file of await this.listFiles(path)) {
			this.files.delete(file.path);
		}
	}

	async deleteTemporaryCopy(uri: string): Promise<void> {
		this.pickedFiles.delete(uri);
	}

	async getFreeSpaceBytes(): Promise<number> {
		return this.freeSpaceBytes;
	}
}
