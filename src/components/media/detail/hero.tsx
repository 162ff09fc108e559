import { type ReactNode, useId, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, Image, LinearGradient, Mask, Rect, Stop } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { HEADER_BAR_HEIGHT } from "~/components/screen/screen-header";
import type { MediaItem } from "~/models/media-item";
import { useArtworkUri } from "~/queries/artwork";
import { useTheme } from "~/theme/use-theme";
import { DetailColumn } from "./detail-column";

interface HeroProps {
	/** Undefined while it loads. */
	item: MediaItem | undefined;
	/** The least height with artwork, as a fraction of the window's height. */
	heightFraction: number;
	/** Shown before the heading. */
	poster?: ReactNode;
	/** The heading, at the bottom edge. */
	children: ReactNode;
}

/** The wide artwork at the top of a `Screen` with `hasHero`. */
export function Hero({ item, heightFraction, poster, children }: HeroProps): ReactNode {
	const insets = useSafeAreaInsets();
	const { height } = useWindowDimensions();
	const { data: uri, isError } = useArtworkUri(item, "landscape");
	const [heroHeight, setHeroHeight] = useState(0);
	const [headingHeight, setHeadingHeight] = useState(0);
	const minHeight = isError ? 0 : height * heightFraction;
	const isMeasured = headingHeight > 0 && heroHeight > headingHeight;
	return (
		<View
			onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}
			style={[styles.hero, { minHeight, paddingTop: insets.top + HEADER_BAR_HEIGHT }]}
		>
			<View aria-hidden style={[styles.artwork, { left: -insets.left, right: -insets.right }]}>
				{uri && isMeasured ? (
					<FadingImage uri={uri} headingOffset={1 - headingHeight / heroHeight} />
				) : null}
			</View>
			<DetailColumn hasMargins>
				<View style={styles.row}>
					{poster}
					<View
						onLayout={({ nativeEvent }) => setHeadingHeight(nativeEvent.layout.height)}
						style={styles.heading}
					>
						{children}
					</View>
				</View>
			</DetailColumn>
		</View>
	);
}

interface FadingImageProps {
	uri: string;
	/** The heading's top edge, as a fraction of the height. The image is faint from there down. */
	headingOffset: number;
}

/**
 * Fades through a mask, because the backdrop has no single colour for a gradient to end in.
 * A scrim in the theme's background colour keeps the status bar readable over any image.
 */
function FadingImage({ uri, headingOffset }: FadingImageProps): ReactNode {
	const insets = useSafeAreaInsets();
	const { background } = useTheme().colors;
	const scrimId = useId();
	const gradientId = useId();
	const maskId = useId();
	return (
		<Svg width="100%" height="100%">
			<Defs>
				<LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
					<Stop offset={0.55 * headingOffset} stopColor="white" />
					<Stop offset={0.72 * headingOffset} stopColor="white" stopOpacity={0.82} />
					<Stop offset={headingOffset} stopColor="white" stopOpacity={0.32} />
					<Stop offset={(headingOffset + 1) / 2} stopColor="white" stopOpacity={0.1} />
					<Stop offset={1} stopColor="white" stopOpacity={0} />
				</LinearGradient>
				<LinearGradient id={scrimId} x1="0" y1="0" x2="0" y2="1">
					<Stop offset={0} stopColor={background} stopOpacity={0.8} />
					<Stop offset={0.3} stopColor={background} stopOpacity={0.62} />
					<Stop offset={0.7} stopColor={background} stopOpacity={0.16} />
					<Stop offset={1} stopColor={background} stopOpacity={0} />
				</LinearGradient>
				<Mask id={maskId}>
					<Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
				</Mask>
			</Defs>
			<Image
				href={{ uri }}
				width="100%"
				height="100%"
				preserveAspectRatio="xMidYMid slice"
				mask={`url(#${maskId})`}
			/>
			<Rect width="100%" height={insets.top + HEADER_BAR_HEIGHT} fill={`url(#${scrimId})`} />
		</Svg>
	);
}

const styles = StyleSheet.create((theme) => ({
	hero: { justifyContent: "flex-end", marginBottom: theme.space(2) },
	artwork: { position: "absolute", top: 0, bottom: 0 },
	row: { flexDirection: "row", alignItems: "flex-end", gap: theme.space(2) },
	heading: { flex: 1, gap: theme.space(0.5) },
}));
