const COUNTER_DIGIT_COUNT = 8;

/**
 * Returns a generator of ascending UUIDs that share all but the last digits of `randomUuid`.
 * Ascending ids fill adjacent pages of an index; random ones would rewrite a page for every row.
 */
export function createUuidSequence(randomUuid: string): () => string {
	const prefix = randomUuid.slice(0, -COUNTER_DIGIT_COUNT);
	let counter = 0;
	return () => {
		counter += 1;
		return prefix + counter.toString(16).padStart(COUNTER_DIGIT_COUNT, "0");
	};
}
