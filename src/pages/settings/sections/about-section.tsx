import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ValueRow } from "~/components/option-row";
import { Section } from "~/components/section";
import { useAppContext } from "~/state/app-context";

export function AboutSection(): ReactNode {
	const { t } = useTranslation();
	const { deviceInfo } = useAppContext();
	return (
		<Section title={t("about.title")}>
			<ValueRow
				title={t("about.versionAndLicences")}
				value={deviceInfo.appVersion}
				onPress={() => router.navigate("/about")}
			/>
		</Section>
	);
}
