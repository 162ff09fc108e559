import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionRow } from "~/components/option-row";
import { getEngineOptions } from "~/components/playback/engine-options";
import { getIntervalOptions } from "~/components/playback/interval-options";
import { Section } from "~/components/section";
import { SwitchRow } from "~/components/switch-row";
import { useSettings, useSettingsUpdate } from "~/queries/settings";
import { LanguageRow } from "./language-row";
import { SkipLengthRow } from "./skip-length-row";

const PREVIEW_INTERVALS_SEC = [2, 5, 10, 30, 60];

export function PlaybackSection(): ReactNode {
	const { t } = useTranslation();
	const settings = useSettings();
	const updateSettings = useSettingsUpdate();
	return (
		<Section title={t("player.settings.title")}>
			<OptionRow
				title={t("player.settings.defaultPlayer")}
				options={getEngineOptions()}
				value={settings.defaultPlayer}
				onChange={(defaultPlayer) => updateSettings({ defaultPlayer })}
			/>
			<LanguageRow
				title={t("player.settings.audioLanguage")}
				noPreferenceLabel={t("player.settings.defaultLanguage")}
				value={settings.preferredAudioLanguage}
				onChange={(preferredAudioLanguage) => updateSettings({ preferredAudioLanguage })}
			/>
			<SkipLengthRow kind="intro" lengthSec={settings.introSec} />
			<SkipLengthRow kind="outro" lengthSec={settings.outroSec} />
			<OptionRow
				title={t("player.settings.previewInterval")}
				options={getIntervalOptions(PREVIEW_INTERVALS_SEC)}
				value={settings.thumbIntervalSec}
				onChange={(thumbIntervalSec) => updateSettings({ thumbIntervalSec })}
			/>
			<SwitchRow
				title={t("player.settings.autoplay")}
				isOn={settings.autoplayNextEpisode}
				onChange={(autoplayNextEpisode) => updateSettings({ autoplayNextEpisode })}
			/>
			<SwitchRow
				title={t("player.backgroundAudio.title")}
				caption={t("player.backgroundAudio.caption")}
				isOn={settings.backgroundAudio}
				onChange={(backgroundAudio) => updateSettings({ backgroundAudio })}
			/>
		</Section>
	);
}
