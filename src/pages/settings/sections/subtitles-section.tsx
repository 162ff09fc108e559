import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionRow, ValueRow } from "~/components/option-row";
import { Section } from "~/components/section";
import { useImportedFonts } from "~/queries/fonts";
import { useSettings, useSettingsUpdate } from "~/queries/settings";
import { LanguageRow } from "./language-row";

const SUBTITLE_SIZES = ["small", "medium", "large"] as const;

export function SubtitlesSection(): ReactNode {
	const { t } = useTranslation();
	const settings = useSettings();
	const updateSettings = useSettingsUpdate();
	const fontCount = useImportedFonts().data?.length;
	return (
		<Section title={t("subtitles.title")}>
			<OptionRow
				title={t("subtitles.settings.size")}
				options={SUBTITLE_SIZES.map((value) => ({
					value,
					label: t(`subtitles.settings.sizes.${value}`),
				}))}
				value={settings.subtitleSize}
				onChange={(subtitleSize) => updateSettings({ subtitleSize })}
			/>
			<LanguageRow
				title={t("subtitles.settings.language")}
				noPreferenceLabel={t("player.settings.defaultLanguage")}
				value={settings.preferredSubtitleLanguage}
				onChange={(preferredSubtitleLanguage) => updateSettings({ preferredSubtitleLanguage })}
			/>
			<ValueRow
				title={t("subtitles.fonts.title")}
				value={fontCount === 0 ? t("subtitles.fonts.none") : fontCount?.toString()}
				onPress={() => router.navigate("/fonts")}
			/>
		</Section>
	);
}
