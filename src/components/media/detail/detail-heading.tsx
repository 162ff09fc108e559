import type { ReactNode } from "react";
import { Text } from "~/primitives/text";

/** In Latin characters. */
const MAX_LARGE_TITLE_WIDTH = 28;
/** CJK ideographs, kana and Hangul, which are about twice as wide. */
const WIDE_CHARACTER_PATTERN = /[\u2e80-\ud7af]/g;

/** The children of a `Hero`. */
export function DetailHeading({ title, caption }: { title: string; caption: string }): ReactNode {
	const titleWidth = title.length + (title.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
	return (
		<>
			<Text
				role="heading"
				variant={titleWidth > MAX_LARGE_TITLE_WIDTH ? "headline" : "title"}
				numberOfLines={3}
			>
				{title}
			</Text>
			<Text color="secondaryText" numberOfLines={2}>
				{caption}
			</Text>
		</>
	);
}
