const CHUNK_COUNT = 10;
const FAULT_FRACTION = 0.4;

/** `reset` breaks the connection, `close` ends the body without an error, and `stall` holds it open. */
export type TransferFault = "reset" | "close" | "stall";

/** Serves files with ranges and entity tags. A fault takes effect 40% into a file. */
export class FakeFileServer {
	supportsRanges = true;
	hasLength = true;
	hasEntityTag = true;
	/** The offset at which each response for the rest of a file began. */
	readonly startOffsets: number[] = [];
	private readonly files = new Map<string, { bytes: Uint8Array; entityTag: string }>();
	private fault: TransferFault | null = null;
	private readonly stallResolvers: (() => void)[] = [];
	private writeCount = 0;

	get isStalled(): boolean {
		return this.stallResolvers.length > 0;
	}

	writeFile(path: string, bytes: Uint8Array): void {
		this.writeCount += 1;
		this.files.set(path, { bytes, entityTag: `"${this.writeCount}"` });
	}

	deleteFile(path: string): void {
		this.files.delete(path);
	}

	setFault(fault: TransferFault | null): void {
		this.fault = fault;
		for (const resolve of this.stallResolvers.splice(0)) {
			resolve();
		}
	}

	readonly handleRequest = ({ url, headers }: Request): Response => {
		const file = this.files.get(new URL(url).pathname);
		if (!file) {
			return new Response(null, { status: 404 });
		}
		const { bytes, entityTag } = file;
		const [, firstByte, lastByte] = /(\d+)-(\d*)/.exec(headers.get("Range") ?? "") ?? [];
		const isUnchanged = (headers.get("If-Range") ?? entityTag) === entityTag;
		const isPartial = this.supportsRanges && firstByte !== undefined && isUnchanged;
		const startOffset = isPartial ? Number(firstByte) : 0;
		const endOffset =
			isPartial && lastByte ? Math.min(Number(lastByte) + 1, bytes.length) : bytes.length;
		if (!lastByte) {
			this.startOffsets.push(startOffset);
		}
		const body = lastByte
			? bytes.slice(startOffset, endOffset)
			: this.streamBytes(bytes, startOffset);
		return new Response(body, {
			status: isPartial ? 206 : 200,
			headers: {
				...(this.hasEntityTag && { ETag: entityTag }),
				...(this.hasLength && { "Content-Length": String(endOffset - startOffset) }),
				...(isPartial && {
					"Content-Range": `bytes ${startOffset}-${endOffset - 1}/${bytes.length}`,
				}),
			},
		});
	};

	private streamBytes(bytes: Uint8Array, startOffset: number): ReadableStream<Uint8Array> {
		let offset = startOffset;
		const pull = async (controller: ReadableStreamDefaultController<Uint8Array>): Promise<void> => {
			const isPastFault = offset >= bytes.length * FAULT_FRACTION;
			while (isPastFault && this.fault === "stall") {
				await new Promise<void>((resolve) => this.stallResolvers.push(resolve));
			}
			if (isPastFault && this.fault === "reset") {
				controller.error(new TypeError("Connection reset"));
			} else if (offset >= bytes.length || (isPastFault && this.fault === "close")) {
				controller.close();
			} else {
				const chunk = bytes.slice(offset, offset + Math.ceil(bytes.length / CHUNK_COUNT));
				offset += chunk.length;
				controller.enqueue(chunk);
			}
		};
		return new ReadableStream({ pull }, { highWaterMark: 0 });
	}
}
