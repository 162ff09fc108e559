import type { DirectoryLocation } from "./directory";

/** The directories that a scan has yet to list: depth first, those leading to or below the priority path first. */
export class DirectoryQueue {
	private readonly priorityStack: DirectoryLocation[] = [];
	private readonly backgroundStack: DirectoryLocation[] = [];
	private priorityPath = "";

	addDirectory(location: DirectoryLocation): void {
		const prefix = `${location.path}/`;
		const priorityPrefix = `${this.priorityPath}/`;
		const hasPriority = prefix.startsWith(priorityPrefix) || priorityPrefix.startsWith(prefix);
		(hasPriority ? this.priorityStack : this.backgroundStack).push(location);
	}

	/** Removes and returns at most `maxCount` directories. */
	takeDirectories(maxCount: number): DirectoryLocation[] {
		return Array.from(
			{ length: maxCount },
			() => this.priorityStack.pop() ?? this.backgroundStack.pop(),
		).filter((location) => location !== undefined);
	}

	setPriorityPath(priorityPath: string): void {
		if (priorityPath === this.priorityPath) {
			return;
		}
		this.priorityPath = priorityPath;
		for (const location of [...this.backgroundStack.splice(0), ...this.priorityStack.splice(0)]) {
			this.addDirectory(location);
		}
	}
}
