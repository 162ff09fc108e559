import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ScreenStack } from "~/components/navigation/screen-stack";
import { ChannelFormProvider } from "~/pages/channel-editor/channel-form";

export const unstable_settings = { anchor: "index" };

/** The editor and its picker share one form. */
export default function ChannelEditorLayout(): ReactNode {
	const { channelId } = useLocalSearchParams<{ channelId: string }>();
	return (
		<ChannelFormProvider channelId={channelId}>
			<ScreenStack />
		</ChannelFormProvider>
	);
}
