import type { ReactNode } from "react";
import { ScreenStack } from "~/components/navigation/screen-stack";

/** The first screen of each tab's stack. */
export const unstable_settings = {
	home: { anchor: "index" },
	sources: { anchor: "sources" },
	search: { anchor: "search" },
	downloads: { anchor: "downloads" },
	settings: { anchor: "settings" },
};

export default function TabStackLayout(): ReactNode {
	return <ScreenStack />;
}
