import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useAtom } from "jotai";
import { type ReactNode, use, useEffect } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { MediaItem } from "~/models/media-item";
import { useArtworkUri } from "~/queries/artwork";
import { lastBackdropUriAtom } from "~/state/backdrop";
import { ScreenFocusContext } from "~/state/screen-focus";

const DUSK_COLORS = ["#8a6fb8", "#d98c8c", "#5f8797", "#1f4450"] as const;
const BLUR_RADIUS = 60;
const CROSS_FADE_MS = 300;
/** A blur fades out at the image's edges, so they are placed outside the screen. */
const ARTWORK_STYLE = { flex: 1, margin: -2 * BLUR_RADIUS };

/** Tints the screen with the blurred artwork of `item`, or else with the previous screen's. */
export function Backdrop({ item }: { item?: MediaItem }): ReactNode {
	const isFocused = use(ScreenFocusContext);
	const { data: itemUri } = useArtworkUri(item);
	const [lastUri, setLastUri] = useAtom(lastBackdropUriAtom);
	const uri = itemUri ?? lastUri;

	useEffect(() => {
		if (isFocused && itemUri) {
			setLastUri(itemUri);
		}
	}, [isFocused, itemUri, setLastUri]);

	return (
		<View aria-hidden style={styles.background}>
			<View style={styles.tint}>
				{uri ? (
					<Image
						source={{ uri }}
						alt=""
						blurRadius={BLUR_RADIUS}
						transition={CROSS_FADE_MS}
						style={ARTWORK_STYLE}
					/>
				) : (
					<LinearGradient colors={DUSK_COLORS} style={StyleSheet.absoluteFillObject} />
				)}
			</View>
			<View style={styles.scrim} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	background: {
		...StyleSheet.absoluteFillObject,
		overflow: "hidden",
		backgroundColor: theme.colors.background,
	},
	tint: { flex: 1, opacity: theme.backdropOpacity },
	scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: theme.colors.backdropScrim },
}));
