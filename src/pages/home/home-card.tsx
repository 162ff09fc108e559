import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ListRow } from "~/components/list-row";
import { Icon, type IconComponent } from "~/primitives/icon";
import { IconTile } from "~/primitives/icon-tile";
import { ChevronIcon } from "~/primitives/icons";

interface HomeCardProps {
	icon: IconComponent;
	title: string;
	caption: string;
	/** Controls below the title. */
	children?: ReactNode;
	onPress(): void;
}

export function HomeCard({ icon, children, ...rowProps }: HomeCardProps): ReactNode {
	return (
		<View style={styles.card}>
			<ListRow
				{...rowProps}
				leading={<IconTile icon={icon} />}
				trailing={<Icon icon={ChevronIcon} size={18} />}
				hasDivider={false}
			/>
			{children && <View style={styles.controls}>{children}</View>}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		marginHorizontal: theme.screenMargin,
		paddingVertical: theme.space(0.5),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
	controls: { paddingHorizontal: theme.screenMargin, paddingBottom: theme.space(1) },
}));
