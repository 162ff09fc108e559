import { StatusBar } from "expo-status-bar";
import { type ReactNode, use, useId, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, Image, LinearGradient, Mask, Rect, Stop } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { HEADER_BAR_HEIGHT, HeaderOverHeroContext } from "~/components/screen/screen-header";
import type { MediaItem } from "~/models/media-item";
import { useArtworkUri } from "~/queries/artwork";
import { ScreenFocusContext } from "~/state/screen-focus";
import { useTheme } from "~/theme/use-theme";
import { DetailColumn } from "./detail-column";

/** The title's least share of the heading's height: one line, above a caption of two. */
const MIN_TITLE_HEIGHT_FRACTION = 0.45;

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
	const isFocused = use(ScreenFocusContext);
	const isBehindStatusBar = use(HeaderOverHeroContext) && isFocused;
	const minHeight = isError ? 0 : height * heightFraction;
	const isMeasured = headingHeight > 0 && heroHeight > headingHeight;
	return (
		<View
			onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}
			style={[styles.hero, { minHeight, paddingTop: insets.top + HEADER_BAR_HEIGHT }]}
		>
			{uri && isBehindStatusBar ? <StatusBar style="light" /> : null}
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
 * A black scrim keeps the light status bar readable over any image.
 */
function FadingImage({ uri, headingOffset }: FadingImageProps): ReactNode {
	const insets = useSafeAreaInsets();
	const { heroOpacity } = useTheme();
	const captionOffset = headingOffset + MIN_TITLE_HEIGHT_FRACTION * (1 - headingOffset);
	const scrimId = useId();
	const gradientId = useId();
	const maskId = useId();
	return (
		<Svg width="100%" height="100%">
			<Defs>
				<LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
					<Stop offset={0.55 * headingOffset} stopColor="white" />
					<Stop offset={0.72 * headingOffset} stopColor="white" stopOpacity={0.82} />
					<Stop offset={headingOffset} stopColor="white" stopOpacity={heroOpacity.title} />
					<Stop offset={captionOffset} stopColor="white" stopOpacity={heroOpacity.caption} />
					<Stop offset={1} stopColor="white" stopOpacity={0} />
				</LinearGradient>
				<LinearGradient id={scrimId} x1="0" y1="0" x2="0" y2="1">
					<Stop offset={0} stopColor="black" stopOpacity={0.6} />
					<Stop offset={0.3} stopColor="black" stopOpacity={0.46} />
					<Stop offset={0.7} stopColor="black" stopOpacity={0.12} />
					<Stop offset={1} stopColor="black" stopOpacity={0} />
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
	row: {
		flexDirection: "row",
		alignItems: "flex-end",
		gap: theme.space(2),
		marginTop: theme.space(1),
	},
	heading: { flex: 1, gap: theme.space(0.5) },
}));
