import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { isAvailable } from "~/domain/library/availability";
import type { MediaEntry } from "~/models/media-item";
import { Button } from "~/primitives/button";
import { PlayIcon } from "~/primitives/custom-icons";
import { IconButton } from "~/primitives/icon-button";
import type { MediaAction } from "../actions/media-action";
import { useMediaNavigation } from "../use-media-navigation";

interface PlayButtonRowProps {
	video: MediaEntry;
	label: string;
	/** `SquareButton`s after the play button. */
	children: ReactNode;
}

export function PlayButtonRow({ video, label, children }: PlayButtonRowProps): ReactNode {
	const { openPlayer } = useMediaNavigation();
	return (
		<View style={styles.row}>
			<View style={styles.playButton}>
				<Button
					icon={PlayIcon}
					iconVariant="bold"
					label={label}
					isDisabled={!isAvailable(video)}
					onPress={() => openPlayer({ mediaId: video.item.id })}
				/>
			</View>
			{children}
		</View>
	);
}

/** An icon button as tall as the play button. */
export function SquareButton(action: MediaAction): ReactNode {
	return <IconButton {...action} variant="tonal" size={48} />;
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", alignItems: "center", gap: theme.space(1) },
	playButton: { flex: 1 },
}));
