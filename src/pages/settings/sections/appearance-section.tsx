import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Section } from "~/components/section";
import { SegmentedControl } from "~/primitives/segmented-control";
import { APPEARANCES, appearanceAtom } from "~/state/appearance";

export function AppearanceSection(): ReactNode {
	const { t } = useTranslation();
	const [appearance, setAppearance] = useAtom(appearanceAtom);
	return (
		<Section title={t("settings.appearance.title")}>
			<View style={styles.control}>
				<SegmentedControl
					label={t("settings.appearance.title")}
					options={APPEARANCES.map((value) => ({
						value,
						label: t(`settings.appearance.${value}`),
					}))}
					value={appearance}
					onChange={setAppearance}
				/>
			</View>
		</Section>
	);
}

const styles = StyleSheet.create((theme) => ({
	control: { paddingHorizontal: theme.screenMargin },
}));
