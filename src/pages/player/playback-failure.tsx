import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ErrorState } from "~/components/error-state";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import type { MediaItem } from "~/models/media-item";
import { UnplayableIcon } from "~/primitives/icons";

interface PlaybackFailureProps {
	item: MediaItem | undefined;
	error: Error;
	onRetry(): void;
}

export function PlaybackFailure({ item, error, onRetry }: PlaybackFailureProps): ReactNode {
	return (
		<View style={StyleSheet.absoluteFillObject}>
			<Screen title={item?.title ?? ""} backdropItem={item}>
				<ScreenScrollView>
					<ErrorState icon={UnplayableIcon} error={error} onRetry={onRetry} />
				</ScreenScrollView>
			</Screen>
		</View>
	);
}
