import { createContext, type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { BlurFill } from "~/primitives/blur-fill";
import { Text } from "~/primitives/text";
import type { BlurTarget } from "~/state/blur-target";
import { BackButton } from "../navigation/back-button";

export const HEADER_BAR_HEIGHT = 56;

/** True while the header of a `Screen` with `hasHero` is transparent. */
export const HeaderOverHeroContext = createContext(false);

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
	actions,
	toolbar,
	blurTarget,
	isBlurred,
	onHeightChange,
}: ScreenHeaderProps): ReactNode {
	const insets = useSafeAreaInsets();
	const isOverHero = use(HeaderOverHeroContext);

	return (
		<View
			onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
			style={[
				styles.header,
				{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
			]}
		>
			{/* No fade: inside a translucent parent, a blur shows the content unblurred. */}
			{isBlurred && <BlurFill target={blurTarget} />}
			<View style={styles.bar}>
				{!isTabRoot && (
					<View style={!isOverHero && styles.backButton}>
						<BackButton variant={isOverHero ? "overlay" : "plain"} />
					</View>
				)}
				<Text
					role="heading"
					variant={isTabRoot ? "title" : "section"}
					numberOfLines={1}
					aria-hidden={isOverHero}
					style={[styles.title, isOverHero && styles.hiddenTitle]}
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
	title: { flex: 1, marginRight: theme.space(1), paddingVertical: theme.space(1) },
	hiddenTitle: { opacity: 0 },
}));
