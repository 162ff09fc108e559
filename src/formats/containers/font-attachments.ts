import { splitFileName } from "~/formats/file-names/file-name";
import { MAX_FONT_SIZE_BYTES } from "~/formats/fonts/read-font-faces";
import { assertSizeWithinLimit } from "~/models/size-limit";
import type { RangeReader } from "~/services/range-reader";
import type { ContainerAttachment } from "./container-info";

const FONT_EXTENSIONS = ["otc", "otf", "ttc", "ttf"];
const FONT_MIME_TYPE = /font|opentype/i;

/** Checks the extension too, because some muxers label fonts `application/octet-stream`. */
export function isFontAttachment({
	fileName,
	mimeType,
}: Pick<ContainerAttachment, "fileName" | "mimeType">): boolean {
	return (
		FONT_MIME_TYPE.test(mimeType) || FONT_EXTENSIONS.includes(splitFileName(fileName).extension)
	);
}

/** Throws `too_large` past the limit for a font file. */
export async function readFontAttachment(
	reader: RangeReader,
	{ offsetBytes, sizeBytes }: ContainerAttachment,
): Promise<Uint8Array> {
	assertSizeWithinLimit(sizeBytes, MAX_FONT_SIZE_BYTES);
	return reader.readRange(offsetBytes, sizeBytes);
}
