import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ArtworkShape } from "~/domain/thumbnails/artwork";
import type { MediaItem } from "~/models/media-item";
import { Icon } from "~/primitives/icon";
import { FolderIcon, VideoIcon } from "~/primitives/icons";
import { useArtworkUri } from "~/queries/artwork";
import { FADE_DURATION_MS } from "~/theme/themes";

interface ArtworkProps {
	/** Undefined renders a skeleton. */
	item: MediaItem | undefined;
	shape: ArtworkShape;
	/** Defaults to the parent's width. */
	width?: number;
	/** Greys out the artwork of an entry that cannot play now. */
	isDimmed?: boolean;
	/** Badges drawn over the image. */
	children?: ReactNode;
}

export function Artwork({ item, shape, width, isDimmed, children }: ArtworkProps): ReactNode {
	const { data: uri, isError } = useArtworkUri(item, shape);
	const blurhash = item?.blurhash;
	return (
		<View
			style={[styles.frame, styles[shape], isDimmed && styles.dimmed, { width: width ?? "100%" }]}
		>
			{uri || blurhash ? (
				<Image
					source={uri ? { uri } : null}
					placeholder={blurhash ? { blurhash } : null}
					placeholderContentFit="cover"
					alt=""
					recyclingKey={item?.id}
					transition={FADE_DURATION_MS}
					style={StyleSheet.absoluteFillObject}
				/>
			) : null}
			{isError && (
				<View testID="artwork-placeholder">
					<Icon
						icon={item?.kind === "folder" ? FolderIcon : VideoIcon}
						color="secondaryText"
						size={28}
					/>
				</View>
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
	},
	// Not variants, because React Compiler skips a component that calls `useVariants`.
	portrait: { aspectRatio: 2 / 3 },
	landscape: { aspectRatio: 16 / 9 },
	dimmed: { opacity: 0.35 },
}));
