import { router } from "expo-router";

export function openChannelEditor(channelId: string): void {
	router.navigate(`/channel-editor/${channelId}`);
}
