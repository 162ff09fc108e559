import { eq } from "drizzle-orm";
import { mediaItems } from "~/database/schema/media-items";
import type { AppContext } from "~/domain/app-context";
import { saveProgress } from "~/domain/playback/save-progress";

/** Saves the video named `title` as played up to `playedFraction`. */
export async function seedProgress(
	context: AppContext,
	title: string,
	playedFraction: number,
): Promise<void> {
	const item = await context.database
		.select()
		.from(mediaItems)
		.where(eq(mediaItems.title, title))
		.get();
	if (!item?.durationSec) {
		throw new Error(`No seeded video with a duration has title=${title}`);
	}
	await saveProgress(context, item, {
		positionSec: item.durationSec * playedFraction,
		durationSec: item.durationSec,
	});
}
