import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MoreIcon } from "~/primitives/custom-icons";
import { IconButton } from "~/primitives/icon-button";

interface MoreButtonProps {
	/** The name of the row's subject, for screen readers. */
	name: string;
	onPress(): void;
}

/** The ⋮ button at the end of a row. */
export function MoreButton({ name, onPress }: MoreButtonProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.edgeAligned}>
			<IconButton icon={MoreIcon} label={t("common.moreOptions", { name })} onPress={onPress} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	edgeAligned: { marginRight: -theme.space(1.5) },
}));
