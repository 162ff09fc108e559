import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SheetBody, SheetSection } from "~/components/sheet/sheet-body";
import { Button } from "~/primitives/button";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { useSheet } from "~/state/sheet";

interface QuickConnectSheetProps {
	code: string;
	/** Called however the sheet closes. */
	onClose(): void;
}

export function QuickConnectSheet({ code, onClose }: QuickConnectSheetProps): ReactNode {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	useEffect(() => onClose, [onClose]);

	return (
		<SheetBody title={t("mediaServer.quickConnect.title")}>
			<SheetSection>
				<Text color="secondaryText">{t("mediaServer.quickConnect.instructions")}</Text>
				<View style={styles.codeFrame}>
					<Text
						selectable
						variant="title"
						align="center"
						isTabular
						aria-label={t("mediaServer.quickConnect.codeLabel", { digits: [...code].join(" ") })}
						style={styles.code}
					>
						{code}
					</Text>
				</View>
				<View style={styles.status}>
					<Spinner color="secondaryText" />
					<Text variant="caption" color="secondaryText">
						{t("mediaServer.quickConnect.waiting")}
					</Text>
				</View>
				<Button label={t("common.cancel")} variant="tonal" onPress={closeSheet} />
			</SheetSection>
		</SheetBody>
	);
}

const styles = StyleSheet.create((theme) => ({
	codeFrame: {
		marginTop: theme.space(1),
		paddingVertical: theme.space(3),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
	code: { fontSize: 36, lineHeight: 44, letterSpacing: theme.space(1) },
	status: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.space(1),
		paddingVertical: theme.space(1),
	},
}));
