import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ListRow } from "~/components/list-row";
import { Icon, type IconComponent } from "~/primitives/icon";
import { IconTile } from "~/primitives/icon-tile";
import { ChevronIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";

export function ChoiceGroup({
	title,
	children,
}: {
	title: string;
	children: ReactNode;
}): ReactNode {
	return (
		<View style={styles.group}>
			<Text role="heading" variant="caption" color="secondaryText" style={styles.title}>
				{title}
			</Text>
			{children}
		</View>
	);
}

interface ChoiceRowProps {
	choice: "localFolder" | "importFiles" | "mediaServer" | "webdav" | "smb" | "link";
	icon: IconComponent;
	onPress(): void;
}

export function ChoiceRow({ choice, icon, onPress }: ChoiceRowProps): ReactNode {
	const { t } = useTranslation();
	return (
		<ListRow
			title={t(`sourceForm.choices.${choice}.title`)}
			caption={t(`sourceForm.choices.${choice}.description`)}
			leading={<IconTile icon={icon} />}
			trailing={<Icon icon={ChevronIcon} size={18} />}
			onPress={onPress}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	group: { marginBottom: theme.space(2) },
	title: { paddingHorizontal: theme.screenMargin, paddingTop: theme.space(1) },
}));
