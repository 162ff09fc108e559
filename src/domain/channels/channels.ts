import { z } from "zod";
import {
	appendChannelEntry,
	deleteChannelEntry,
	getChannel,
	insertChannel,
	listChannelEntries,
	listChannels,
	listCoverItems,
	replaceChannelEntries,
	updateChannel,
} from "~/database/channel-repository";
import { countChannelVideos } from "~/database/channel-video-repository";
import type { ChannelDraft, ChannelSummary } from "~/models/channel";
import type { AppContext } from "../app-context";

export const channelNameSchema = z.string().trim().min(1).max(40);

/** Creates an empty channel and returns its id. */
export async function createChannel(context: AppContext, name: string): Promise<string> {
	const id = context.createUuid();
	await insertChannel(context.database, { id, name: channelNameSchema.parse(name) });
	return id;
}

export async function renameChannel(
	{ database }: AppContext,
	channelId: string,
	name: string,
): Promise<void> {
	await updateChannel(database, channelId, { name: channelNameSchema.parse(name) });
}

/** Adds the item at the end of the channel, or removes its entry. */
export function setChannelMembership(
	context: AppContext,
	{ isMember, ...entry }: { channelId: string; mediaId: string; isMember: boolean },
): Promise<void> {
	return isMember
		? appendChannelEntry(context.database, { ...entry, id: context.createUuid() })
		: deleteChannelEntry(context.database, entry);
}

export async function getChannelDraft(
	{ database }: AppContext,
	channelId: string,
): Promise<ChannelDraft> {
	const channel = await getChannel(database, channelId);
	return { ...channel, entries: await listChannelEntries(database, channelId) };
}

export async function saveChannelDraft(
	context: AppContext,
	{ id: channelId, entries, ...settings }: ChannelDraft,
): Promise<void> {
	const name = channelNameSchema.parse(settings.name);
	const rows = entries.map(({ item }) => ({ id: context.createUuid(), mediaId: item.id }));
	await context.database.runTransaction(async (transaction) => {
		await updateChannel(transaction, channelId, { ...settings, name });
		await replaceChannelEntries(transaction, channelId, rows);
	});
}

export async function listChannelSummaries({ database }: AppContext): Promise<ChannelSummary[]> {
	const channels = await listChannels(database);
	return Promise.all(
		channels.map(async (channel) => ({
			...channel,
			videoCount: await countChannelVideos(database, channel.id),
			coverItems: await listCoverItems(database, channel.id),
		})),
	);
}
