import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChannelPage } from "~/pages/channel/channel-page";

export default function ChannelRoute(): ReactNode {
	const { channelId } = useLocalSearchParams<{ channelId: string }>();
	return <ChannelPage channelId={channelId} />;
}
