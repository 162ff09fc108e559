import type { FolderChild } from "~/services/folder-access";
import { splitTreePath } from "~/sources/file-based/tree-path";
import type { SampleFile } from "../../sample-library/sample-folder";

/** Returns the children of each directory by its URI, which is `rootUri` followed by its path. */
export function indexSampleFiles(rootUri: string, files: SampleFile[]): Map<string, FolderChild[]> {
	const childrenByUri = new Map<string, FolderChild[]>([[rootUri, []]]);

	function addChild(path: string, uri: string, modifiedAtMs: number): void {
		const { directoryPath, name } = splitTreePath(path);
		const parentUri = rootUri + directoryPath;
		if (!childrenByUri.has(parentUri)) {
			childrenByUri.set(parentUri, []);
			addChild(directoryPath, parentUri, modifiedAtMs);
		}
		// A listing's size only detects changes; a reader reports the real one.
		const child = { uri, name, isDirectory: childrenByUri.has(uri), sizeBytes: 0, modifiedAtMs };
		childrenByUri.get(parentUri)?.push(child);
	}

	for (const { path, contentUrl, modifiedAtMs } of files) {
		addChild(path, contentUrl, modifiedAtMs);
	}
	return childrenByUri;
}
