import { updateChannel } from "~/database/channel-repository";
import type { AppContext } from "~/domain/app-context";
import { createChannel, setChannelMembership } from "~/domain/channels/channels";
import type { Channel } from "~/models/channel";
import type { MediaItem } from "~/models/media-item";

/** Creates a channel named `Sunday night` with an entry for each of `items`, and returns its id. */
export async function addChannel(
	context: AppContext,
	items: MediaItem[],
	overrides?: Partial<Channel>,
): Promise<string> {
	const channelId = await createChannel(context, "Sunday night");
	for (const item of items) {
		await setChannelMembership(context, { channelId, mediaId: item.id, isMember: true });
	}
	if (overrides) {
		await updateChannel(context.database, channelId, overrides);
	}
	return channelId;
}
