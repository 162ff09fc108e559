import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { BlurFill } from "~/primitives/blur-fill";
import { SearchIcon } from "~/primitives/custom-icons";
import { Icon } from "~/primitives/icon";
import { DownloadIcon, FolderIcon, HomeIcon, SettingsIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useNetworkState } from "~/queries/network";
import { focusedBlurTargetAtom } from "~/state/blur-target";
import { OfflineBanner } from "./offline-banner";
import { TAB_BAR_HEIGHT } from "./tab-bar-height";

/** Each tab is the route group of the same name. */
export const TABS = [
	{ name: "home", icon: HomeIcon },
	{ name: "sources", icon: FolderIcon },
	{ name: "search", icon: SearchIcon },
	{ name: "downloads", icon: DownloadIcon },
	{ name: "settings", icon: SettingsIcon },
] as const;

export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactNode {
	const { t } = useTranslation();
	const blurTarget = useAtomValue(focusedBlurTargetAtom);
	const { isConnected } = useNetworkState();
	const selectedRoute = state.routes[state.index];

	function selectTab(routeName: string): void {
		const routeKey = state.routes.find((route) => route.name === routeName)?.key;
		// A selected tab's stack answers this event by returning to its first screen.
		emitter.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
		if (routeKey && routeKey !== selectedRoute?.key) {
			navigateToTab(routeKey);
		}
	}

	return (
		<View style={[styles.bar, { paddingBottom: insets.bottom }]}>
			<BlurFill target={blurTarget} />
			{!isConnected && <OfflineBanner />}
			<View role="tablist" style={styles.tabs}>
				{TABS.map(({ name, icon }) => {
					const isSelected = selectedRoute?.name === `(${name})`;
					const color = isSelected ? "text" : "secondaryText";
					return (
						<Pressable
							key={name}
							role="tab"
							aria-selected={isSelected}
							onPress={() => selectTab(`(${name})`)}
							style={styles.tab}
						>
							<Icon icon={icon} size={24} color={color} variant={isSelected ? "bold" : "linear"} />
							<Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
								{t(`common.tabs.${name}`)}
							</Text>
						</Pressable>
					);
				})}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		overflow: "hidden",
		borderTopLeftRadius: theme.radius.control,
		borderTopRightRadius: theme.radius.control,
	},
	tabs: { flexDirection: "row", justifyContent: "center" },
	tab: {
		flex: 1,
		maxWidth: 140,
		height: TAB_BAR_HEIGHT,
		alignItems: "center",
		justifyContent: "center",
		gap: theme.space(0.5),
		paddingTop: theme.space(0.5),
	},
}));
