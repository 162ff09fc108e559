import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { AboutSection } from "./sections/about-section";
import { AppearanceSection } from "./sections/appearance-section";
import { PlaybackSection } from "./sections/playback-section";
import { StorageSection } from "./sections/storage-section";
import { SubtitlesSection } from "./sections/subtitles-section";

export function SettingsPage(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen title={t("settings.title")} isTabRoot>
			<ScreenScrollView>
				<AppearanceSection />
				<PlaybackSection />
				<SubtitlesSection />
				<StorageSection />
				<AboutSection />
			</ScreenScrollView>
		</Screen>
	);
}
