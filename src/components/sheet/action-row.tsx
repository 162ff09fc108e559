import type { ReactNode } from "react";
import { Icon, type IconComponent } from "~/primitives/icon";
import { useSheet } from "~/state/sheet";
import { ListRow } from "../list-row";

interface ActionRowProps {
	icon: IconComponent;
	label: string;
	isDestructive?: boolean;
	/** Runs as the sheet closes. It may open another sheet. */
	onPress(): void;
}

/** One action of an action sheet. */
export function ActionRow({ icon, label, isDestructive, onPress }: ActionRowProps): ReactNode {
	const { closeSheet } = useSheet();
	const color = isDestructive ? "error" : "text";
	return (
		<ListRow
			title={label}
			titleColor={color}
			leading={<Icon icon={icon} color={color} />}
			onPress={() => {
				closeSheet();
				onPress();
			}}
		/>
	);
}
