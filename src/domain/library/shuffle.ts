export function createShuffleSeed(): number {
	return Math.floor(Math.random() * 2 ** 31);
}

/** The inside-out Fisher–Yates shuffle. */
export function shuffleIds(ids: string[]): string[] {
	const shuffledIds: string[] = [];
	for (const id of ids) {
		const targetIndex = Math.floor(Math.random() * (shuffledIds.length + 1));
		shuffledIds.push(shuffledIds[targetIndex] ?? id);
		shuffledIds[targetIndex] = id;
	}
	return shuffledIds;
}
