import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "~/primitives/icon";
import { CheckIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { useSheet } from "~/state/sheet";
import { ListRow } from "../list-row";
import { SheetBody } from "./sheet-body";

export interface OptionSheetProps<Value> {
	title: string;
	options: { value: Value; label: string; caption?: string }[];
	value: Value;
	onChange(value: Value): void;
}

/** Rows of which exactly one is selected. */
export function OptionList<Value>({
	title,
	options,
	value,
	onChange,
}: OptionSheetProps<Value>): ReactNode {
	return (
		<View role="radiogroup" aria-label={title}>
			{options.map((option) => (
				<Pressable
					key={String(option.value)}
					role="radio"
					aria-checked={option.value === value}
					onPress={() => onChange(option.value)}
				>
					<ListRow
						title={option.label}
						caption={option.caption}
						trailing={option.value === value && <Icon icon={CheckIcon} variant="bold" />}
					/>
				</Pressable>
			))}
		</View>
	);
}

/** Closes when an option is chosen. */
export function OptionSheet<Value>({ onChange, ...props }: OptionSheetProps<Value>): ReactNode {
	const { closeSheet } = useSheet();
	return (
		<SheetBody title={props.title}>
			<OptionList
				{...props}
				onChange={(value) => {
					closeSheet();
					onChange(value);
				}}
			/>
		</SheetBody>
	);
}
