import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "~/primitives/icon";
import { ChevronIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useSheet } from "~/state/sheet";
import { ListRow } from "./list-row";
import { OptionSheet, type OptionSheetProps } from "./sheet/option-sheet";

interface ValueRowProps {
	title: string;
	value?: string;
	leading?: ReactNode;
	isCompact?: boolean;
	onPress(): void;
}

/** A row that shows a value and leads to where it is changed. */
export function ValueRow({ value, ...rowProps }: ValueRowProps): ReactNode {
	const trailing = (
		<>
			<Text color="secondaryText" numberOfLines={1} style={styles.value}>
				{value}
			</Text>
			<Icon icon={ChevronIcon} size={16} />
		</>
	);
	return <ListRow {...rowProps} trailing={trailing} />;
}

/** A row that shows the selected option and opens a sheet with the others. */
export function OptionRow<Value>({
	leading,
	...props
}: OptionSheetProps<Value> & Pick<ValueRowProps, "leading">): ReactNode {
	const { openSheet } = useSheet();
	const selectedOption = props.options.find((option) => option.value === props.value);
	return (
		<ValueRow
			title={props.title}
			value={selectedOption?.label}
			leading={leading}
			onPress={() => openSheet(<OptionSheet {...props} />)}
		/>
	);
}

const styles = StyleSheet.create({
	value: { maxWidth: "50%" },
});
