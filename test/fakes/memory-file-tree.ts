import { AppError, type ErrorCode } from "~/models/app-error";
import type { FileTree, FileTreeEntry } from "~/services/file-tree";
import { createMemoryReader } from "~/services/memory-reader";
import type { RangeReader } from "~/services/range-reader";
import type { StreamLocation } from "~/services/stream-location";
import { splitTreePath } from "~/sources/file-based/tree-path";

export class MemoryFileTree implements FileTree {
	/** Listing or opening one of these paths fails with its code. */
	readonly errorCodesByPath = new Map<string, ErrorCode>();
	readonly listedPaths: string[] = [];
	readonly openedPaths: string[] = [];
	private readonly directories = new Map([["", new Map<string, FileTreeEntry>()]]);
	private readonly contents = new Map<string, Uint8Array>();

	/** Creates or replaces a file, and creates its parent directories. */
	writeFile(path: string, content: Uint8Array | string = "content", modifiedAtMs = 1000): void {
		const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
		this.contents.set(path, bytes);
		this.addEntry(path, { isDirectory: false, sizeBytes: bytes.length, modifiedAtMs });
	}

	deleteEntry(path: string): void {
		const { directoryPath, name } = splitTreePath(path);
		this.directories.get(directoryPath)?.delete(name);
		this.contents.delete(path);
	}

	async listDirectory(path: string): Promise<FileTreeEntry[]> {
		this.listedPaths.push(path);
		return [...this.getEntry(this.directories, path).values()];
	}

	async openReader(path: string): Promise<RangeReader> {
		this.openedPaths.push(path);
		return createMemoryReader(this.getEntry(this.contents, path));
	}

	async getStreamUrl(path: string): Promise<StreamLocation> {
		return { url: `memory://${path}` };
	}

	private addEntry(path: string, attributes: Omit<FileTreeEntry, "name">): void {
		const { directoryPath, name } = splitTreePath(path);
		if (!this.directories.has(directoryPath)) {
			this.directories.set(directoryPath, new Map());
			this.addEntry(directoryPath, { ...attributes, isDirectory: true, sizeBytes: 0 });
		}
		this.directories.get(directoryPath)?.set(name, { name, ...attributes });
	}

	private getEntry<Value>(valuesByPath: Map<string, Value>, path: string): Value {
		const errorCode = this.errorCodesByPath.get(path);
		const value = valuesByPath.get(path);
		if (errorCode || !value) {
			throw new AppError(errorCode ?? "not_found", `Reading path=${path} failed`);
		}
		return value;
	}
}
