import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { BlurFill } from "~/primitives/blur-fill";
import { Text } from "~/primitives/text";
import type { BlurTarget } from "~/state/blur-target";
import { FADE_DURATION_MS } from "~/theme/themes";
import { BackButton } from "../navigation/back-button";

export const HEADER_BAR_HEIGHT = 56;

export interface HeaderContent {
	title: string;
	/** The first screen of a tab has a large title and no back button. */
	isTabRoot?: boolean;
	/** The content starts behind the header, which shows its title once the content has scrolled. */
	hasHero?: boolean;
	/** Controls at the end of the title bar. */
	actions?: ReactNode;
	/** Controls that stay below the title bar while the content scrolls. */
	toolbar?: ReactNode;
}

interface ScreenHeaderProps extends HeaderContent {
	blurTarget: BlurTarget;
	isBlurred: boolean;
	onHeightChange(height: number): void;
}

export function ScreenHeader({
	title,
	isTabRoot = false,
	hasHero = false,
	actions,
	toolbar,
	blurTarget,
	isBlurred,
	onHeightChange,
}: ScreenHeaderProps): ReactNode {
	const insets = useSafeAreaInsets();
	const isTitleHidden = hasHero && !isBlurred;
	const blurStyle = useAnimatedStyle(() => ({
		opacity: withTiming(isBlurred ? 1 : 0, { duration: FADE_DURATION_MS }),
	}));

	return (
		<View
			onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
			style={[
				styles.header,
				{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
			]}
		>
			<Animated.View style={[StyleSheet.absoluteFillObject, blurStyle]}>
				<BlurFill target={blurTarget} />
			</Animated.View>
			<View style={styles.bar}>
				{!isTabRoot && (
					<View style={hasHero ? styles.heroBackButton : styles.backButton}>
						<BackButton variant={hasHero ? "overlay" : "plain"} />
					</View>
				)}
				<Text
					role="heading"
					variant={isTabRoot ? "title" : "section"}
					numberOfLines={1}
					aria-hidden={isTitleHidden}
					style={[styles.title, isTitleHidden && styles.hiddenTitle]}
				>
					{title}
				</Text>
				{actions}
			</View>
			{toolbar}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
	bar: {
		minHeight: HEADER_BAR_HEIGHT,
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: theme.screenMargin,
	},
	backButton: { marginLeft: -theme.space(1.5), marginRight: theme.space(0.5) },
	heroBackButton: { marginRight: theme.space(1.5) },
	title: { flex: 1, marginRight: theme.space(1) },
	hiddenTitle: { opacity: 0 },
}));
