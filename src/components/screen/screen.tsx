import { BlurTargetView } from "expo-blur";
import { type ReactNode, use, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import type { MediaItem } from "~/models/media-item";
import { TabBarHeightContext } from "../navigation/tab-bar-height";
import { Backdrop } from "./backdrop";
import {
	HEADER_BAR_HEIGHT,
	type HeaderContent,
	HeaderOverHeroContext,
	ScreenHeader,
} from "./screen-header";
import { ScreenScrollContext, type ScreenScrollProps } from "./screen-scroll";
import { useScreenBlurTarget } from "./use-screen-blur-target";

const FILL_PARENT = { flex: 1 };
const END_SPACING = 24;
/** The scroll offset from which the header covers a hero. */
const HERO_SCROLL_THRESHOLD = 48;

interface ScreenProps extends HeaderContent {
	/** The item whose artwork tints the screen. */
	backdropItem?: MediaItem;
	/** One scrolling container that applies `useScreenScrollProps`, such as `ScreenScrollView`. */
	children: ReactNode;
}

/** The frame of a page: backdrop, header, and the insets of the content that scrolls below it. */
export function Screen({ backdropItem, children, ...headerContent }: ScreenProps): ReactNode {
	const insets = useSafeAreaInsets();
	const tabBarHeight = use(TabBarHeightContext);
	const blurTarget = useScreenBlurTarget();
	const [headerHeight, setHeaderHeight] = useState(insets.top + HEADER_BAR_HEIGHT);
	const [isScrolled, setIsScrolled] = useState(false);
	const scrollThreshold = headerContent.hasHero ? HERO_SCROLL_THRESHOLD : 0;

	const scrollProps: ScreenScrollProps = {
		contentContainerStyle: {
			flexGrow: 1,
			paddingTop: headerContent.hasHero ? 0 : headerHeight,
			paddingBottom: insets.bottom + tabBarHeight + END_SPACING,
			paddingLeft: insets.left,
			paddingRight: insets.right,
		},
		onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > scrollThreshold),
		scrollEventThrottle: 32,
		keyboardShouldPersistTaps: "handled",
	};

	return (
		<View style={styles.screen}>
			<HeaderOverHeroContext value={headerContent.hasHero === true && !isScrolled}>
				<ScreenHeader
					{...headerContent}
					blurTarget={blurTarget}
					isBlurred={isScrolled}
					onHeightChange={setHeaderHeight}
				/>
				<BlurTargetView ref={blurTarget} style={FILL_PARENT}>
					<Backdrop item={backdropItem} />
					<ScreenScrollContext value={scrollProps}>{children}</ScreenScrollContext>
				</BlurTargetView>
			</HeaderOverHeroContext>
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
});
