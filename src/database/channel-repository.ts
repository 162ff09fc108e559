import { and, eq, exists, getTableColumns, sql } from "drizzle-orm";
import { AppError } from "~/models/app-error";
import { type Channel, COVER_ITEM_COUNT } from "~/models/channel";
import type { MediaEntry, MediaItem } from "~/models/media-item";
import type { Queryable } from "./database";
import { isVisible } from "./media-conditions";
import { selectMediaEntries } from "./media-entry-repository";
import { channelEntries, channels } from "./schema/channels";
import { mediaItems } from "./schema/media-items";

type ChannelEntryRow = typeof channelEntries.$inferInsert;

export async function insertChannel(
	database: Queryable,
	channel: Pick<Channel, "id" | "name">,
): Promise<void> {
	await database.insert(channels).values(channel);
}

export async function updateChannel(
	database: Queryable,
	channelId: string,
	changes: Partial<Omit<Channel, "id">>,
): Promise<void> {
	await database.update(channels).set(changes).where(eq(channels.id, channelId));
}

export async function deleteChannel(database: Queryable, channelId: string): Promise<void> {
	await database.delete(channels).where(eq(channels.id, channelId));
}

export async function getChannel(database: Queryable, channelId: string): Promise<Channel> {
	const channel = await database.select().from(channels).where(eq(channels.id, channelId)).get();
	if (!channel) {
		throw new AppError("not_found", `No channel has id=${channelId}`);
	}
	return channel;
}

/** Lists the channels, the most recently created first. */
export async function listChannels(database: Queryable): Promise<Channel[]> {
	return database.select().from(channels).orderBy(sql`rowid desc`);
}

/** Lists the ids of the channels that have an entry for `mediaId`. */
export async function listChannelIdsOfItem(
	database: Queryable,
	mediaId: string,
): Promise<string[]> {
	const rows = await database
		.select()
		.from(channelEntries)
		.where(eq(channelEntries.mediaId, mediaId));
	return rows.map((row) => row.channelId);
}

export async function listChannelEntries(
	database: Queryable,
	channelId: string,
): Promise<MediaEntry[]> {
	return selectMediaEntries(database)
		.innerJoin(channelEntries, eq(channelEntries.mediaId, mediaItems.id))
		.where(and(eq(channelEntries.channelId, channelId), isVisible(mediaItems)))
		.orderBy(channelEntries.order);
}

export async function listCoverItems(database: Queryable, channelId: string): Promise<MediaItem[]> {
	return database
		.select(getTableColumns(mediaItems))
		.from(channelEntries)
		.innerJoin(mediaItems, eq(mediaItems.id, channelEntries.mediaId))
		.where(and(eq(channelEntries.channelId, channelId), isVisible(mediaItems)))
		.orderBy(channelEntries.order)
		.limit(COVER_ITEM_COUNT);
}

/** Inserts the entry after the channel's last one, unless the channel already has its item. */
export async function appendChannelEntry(
	database: Queryable,
	entry: Omit<ChannelEntryRow, "order">,
): Promise<void> {
	const order = sql`(
		select coalesce(max(${channelEntries.order}) + 1, 0) from ${channelEntries}
		where ${channelEntries.channelId} = ${entry.channelId}
	)`;
	await database
		.insert(channelEntries)
		.values({ ...entry, order })
		.onConflictDoNothing();
}

export async function deleteChannelEntry(
	database: Queryable,
	{ channelId, mediaId }: Pick<ChannelEntryRow, "channelId" | "mediaId">,
): Promise<void> {
	await database
		.delete(channelEntries)
		.where(and(eq(channelEntries.channelId, channelId), eq(channelEntries.mediaId, mediaId)));
}

/** Replaces the entries that `listChannelEntries` returns. Those of soft-deleted items stay. */
export async function replaceChannelEntries(
	database: Queryable,
	channelId: string,
	entries: Pick<ChannelEntryRow, "id" | "mediaId">[],
): Promise<void> {
	const visibleItem = database
		.select({ id: mediaItems.id })
		.from(mediaItems)
		.where(and(eq(mediaItems.id, channelEntries.mediaId), isVisible(mediaItems)));
	await database
		.delete(channelEntries)
		.where(and(eq(channelEntries.channelId, channelId), exists(visibleItem)));
	if (entries.length > 0) {
		const rows = entries.map((entry, order) => ({ ...entry, channelId, order }));
		await database.insert(channelEntries).values(rows).onConflictDoNothing();
	}
}
