import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { MediaItem } from "~/models/media-item";
import { Icon } from "~/primitives/icon";
import { VideoIcon } from "~/primitives/icons";
import { Image } from "~/primitives/image";
import { useArtworkUri } from "~/queries/artwork";
import { FADE_DURATION_MS } from "~/theme/themes";

export type ArtworkShape = "portrait" | "landscape";

interface ArtworkProps {
	/** Undefined renders a skeleton. */
	item: MediaItem | undefined;
	shape: ArtworkShape;
	/** Defaults to the parent's width. */
	width?: number;
	/** Badges drawn over the image. */
	children?: ReactNode;
}

export function Artwork({ item, shape, width, children }: ArtworkProps): ReactNode {
	styles.useVariants({ shape });
	const { data: uri, isError } = useArtworkUri(item);
	return (
		<View style={[styles.frame, { width: width ?? "100%" }]}>
			{isError && (
				<View testID="artwork-placeholder">
					<Icon icon={VideoIcon} color="secondaryText" size={28} />
				</View>
			)}
			{uri !== undefined && (
				<Image
					source={{ uri }}
					alt=""
					recyclingKey={item?.id}
					transition={FADE_DURATION_MS}
					style={styles.image}
				/>
			)}
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.divider,
		variants: {
			shape: {
				portrait: { aspectRatio: 2 / 3 },
				landscape: { aspectRatio: 16 / 9 },
			},
		},
	},
	image: { ...StyleSheet.absoluteFillObject },
}));
