import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TABS, TabBar } from "~/components/navigation/tab-bar";
import { TAB_BAR_HEIGHT, TabBarHeightContext } from "~/components/navigation/tab-bar-height";

export default function TabsLayout(): ReactNode {
	return (
		<TabBarHeightContext value={TAB_BAR_HEIGHT}>
			<Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
				{TABS.map(({ name }) => (
					<Tabs.Screen key={name} name={`(${name})`} />
				))}
			</Tabs>
		</TabBarHeightContext>
	);
}
