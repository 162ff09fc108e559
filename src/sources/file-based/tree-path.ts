/** Returns the `FileTree` path of the entry `name` in `directoryPath`. */
export function joinTreePath(directoryPath: string, name: string): string {
	return directoryPath === "" ? name : `${directoryPath}/${name}`;
}

export function splitTreePath(path: string): { directoryPath: string; name: string } {
	const slashIndex = path.lastIndexOf("/");
	return {
		directoryPath: path.slice(0, Math.max(0, slashIndex)),
		name: path.slice(slashIndex + 1),
	};
}
