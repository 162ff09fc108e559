import { eq, sql } from "drizzle-orm";
import { updateChannel } from "~/database/channel-repository";
import { selectMediaEntries } from "~/database/media-entry-repository";
import { mediaItems } from "~/database/schema/media-items";
import type { AppContext } from "~/domain/app-context";
import { addBookmark } from "~/domain/bookmarks/bookmarks";
import { createChannel, setChannelMembership } from "~/domain/channels/channels";
import { setFavourite } from "~/domain/library/favourites";
import { setFolderPinned } from "~/domain/library/pinned-folders";
import { setWatched } from "~/domain/library/watched";
import type { MediaEntry } from "~/models/media-item";

/** In order of creation. Home shows the newest first. */
const CHANNELS = [
	{
		name: "Short stories",
		excludeFinished: false,
		titles: ["First Light", "Low Tide", "The Narrows", "Slow Water"],
	},
	{
		name: "After dark",
		excludeFinished: false,
		titles: ["Night Mail", "Blue Line", "The Keeper", "Harbour", "Re-entry"],
	},
	{
		name: "Our trips",
		excludeFinished: false,
		titles: ["Iceland", "Summer by the sea", "Autumn camping", "By the lake"],
	},
	{
		name: "Sunday night",
		excludeFinished: true,
		titles: ["A Long Walk", "High Country", "Blue Line", "Afterglow", "The Span"],
	},
];
const PINNED_TITLES = ["Films", "Iceland", "Summer by the sea", "Autumn camping"];
const FAVOURITE_TITLES = ["Night Mail", "The Keeper", "Harbour", "First Light", "A Long Walk"];
/** Puts the third episode of Night Mail in Next up. */
const WATCHED_TITLES = ["The Crossing"];
const BOOKMARKS = [
	{ title: "The Narrows", name: "Into the canyon", timeSec: 275 },
	{ title: "The Narrows", name: "The last camp", timeSec: 1520 },
	{ title: "Afterglow", name: "The lighthouse", timeSec: 2710 },
];

export async function seedHome(context: AppContext): Promise<void> {
	for (const { name, excludeFinished, titles } of CHANNELS) {
		const channelId = await createChannel(context, name);
		await updateChannel(context.database, channelId, { excludeFinished });
		for (const { item } of await findEntries(context, titles)) {
			await setChannelMembership(context, { channelId, mediaId: item.id, isMember: true });
		}
	}
	for (const { item } of await findEntries(context, PINNED_TITLES)) {
		await setFolderPinned(context, { sourceId: item.sourceId, folderId: item.id, isPinned: true });
	}
	for (const { item } of await findEntries(context, FAVOURITE_TITLES)) {
		await setFavourite(context, { mediaId: item.id, isFavourite: true });
	}
	for (const entry of await findEntries(context, WATCHED_TITLES)) {
		await setWatched(context, { entry, isWatched: true });
	}
	for (const { title, ...bookmark } of BOOKMARKS) {
		for (const { item } of await findEntries(context, [title])) {
			await addBookmark(context, { mediaId: item.id, ...bookmark });
		}
	}
}

/** Finds each title in the first source that has it. Some exist only while the stand-in servers run. */
async function findEntries({ database }: AppContext, titles: string[]): Promise<MediaEntry[]> {
	const matches = await Promise.all(
		titles.map((title) =>
			selectMediaEntries(database)
				.where(eq(mediaItems.title, title))
				.orderBy(sql`sources.rowid`)
				.limit(1),
		),
	);
	return matches.flat();
}
