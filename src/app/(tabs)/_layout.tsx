import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { OFFLINE_BANNER_HEIGHT } from "~/components/navigation/offline-banner";
import { TABS, TabBar } from "~/components/navigation/tab-bar";
import { TAB_BAR_HEIGHT, TabBarHeightContext } from "~/components/navigation/tab-bar-height";
import { useNetworkState } from "~/queries/network";

export default function TabsLayout(): ReactNode {
	const { isConnected } = useNetworkState();
	return (
		<TabBarHeightContext value={TAB_BAR_HEIGHT + (isConnected ? 0 : OFFLINE_BANNER_HEIGHT)}>
			<Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
				{TABS.map(({ name }) => (
					<Tabs.Screen key={name} name={`(${name})`} />
				))}
			</Tabs>
		</TabBarHeightContext>
	);
}
