/** Every batch but the last has `batchSize` elements. An empty array has no batch. */
export function splitIntoBatches<Element>(elements: Element[], batchSize: number): Element[][] {
	return Array.from({ length: Math.ceil(elements.length / batchSize) }, (_, batchIndex) =>
		elements.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
	);
}
