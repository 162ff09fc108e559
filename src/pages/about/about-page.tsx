import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ValueRow } from "~/components/option-row";
import { Screen } from "~/components/screen/screen";
import { useScreenScrollProps } from "~/components/screen/screen-scroll";
import { SectionHeader } from "~/components/section-header";
import { SheetBody, SheetSection } from "~/components/sheet/sheet-body";
import { Icon } from "~/primitives/icon";
import { LogoIcon } from "~/primitives/logo";
import { Text } from "~/primitives/text";
import { useAppContext } from "~/state/app-context";
import { useSheet } from "~/state/sheet";
import { type Licence, listLicences } from "./licences";

export function AboutPage(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen title={t("about.title")}>
			<LicenceList />
		</Screen>
	);
}

function LicenceList(): ReactNode {
	const scrollProps = useScreenScrollProps();
	const { openSheet } = useSheet();
	return (
		<FlashList
			{...scrollProps}
			data={listLicences()}
			keyExtractor={(licence) => licence.name}
			ListHeaderComponent={AppSummary}
			renderItem={({ item: licence }) => (
				<ValueRow
					title={licence.name}
					value={licence.spdxId}
					onPress={() => openSheet(<LicenceSheet {...licence} />)}
				/>
			)}
		/>
	);
}

function AppSummary(): ReactNode {
	const { t } = useTranslation();
	const { deviceInfo } = useAppContext();
	return (
		<>
			<View style={styles.summary}>
				<Icon icon={LogoIcon} size={72} />
				<Text variant="headline">{t("about.appName")}</Text>
				<Text variant="label">{t("about.version", { version: deviceInfo.appVersion })}</Text>
				<Text color="secondaryText" align="center">
					{t("about.privacy")}
				</Text>
			</View>
			<SectionHeader title={t("about.licences")} />
		</>
	);
}

function LicenceSheet({ name, spdxId, text }: Licence): ReactNode {
	return (
		<SheetBody title={name}>
			<SheetSection>
				<Text selectable>{text || spdxId}</Text>
			</SheetSection>
		</SheetBody>
	);
}

const styles = StyleSheet.create((theme) => ({
	summary: {
		alignItems: "center",
		gap: theme.space(1),
		paddingHorizontal: theme.space(4.5),
		paddingVertical: theme.space(3),
	},
}));
