import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { ReactNode, RefCallback } from "react";
import { TextInput, type TextInputProps, type TextStyle, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Theme } from "~/theme/themes";
import { useTheme } from "~/theme/use-theme";
import { Text } from "./text";
import { useChangeAnnouncement } from "./use-change-announcement";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
	/** Receives the input, so that a form can focus it. */
	ref?: RefCallback<unknown>;
	label: string;
	/** Leaves `label` to screen readers and the placeholder. */
	isLabelHidden?: boolean;
	/** Lets the enclosing sheet move above the keyboard. */
	isInSheet?: boolean;
	error?: string;
	/** What the user can do about `error`. */
	errorHint?: string;
	leading?: ReactNode;
	trailing?: ReactNode;
}

export function TextField({
	label,
	isLabelHidden,
	isInSheet,
	error,
	errorHint,
	leading,
	trailing,
	...inputProps
}: TextFieldProps): ReactNode {
	const theme = useTheme();
	useChangeAnnouncement(error);
	const Input = isInSheet ? BottomSheetTextInput : TextInput;
	return (
		<View style={styles.field}>
			{!isLabelHidden && <Text variant="label">{label}</Text>}
			<View style={[styles.box, error !== undefined && styles.invalidBox]}>
				{leading}
				<Input
					aria-label={label}
					placeholder={isLabelHidden ? label : undefined}
					placeholderTextColor={theme.colors.secondaryText}
					cursorColor={theme.colors.text}
					keyboardAppearance={theme.isDark ? "dark" : "light"}
					{...inputProps}
					style={getInputStyle(theme)}
				/>
				{trailing}
			</View>
			{error !== undefined && (
				<View role="alert">
					<Text variant="label" color="error">
						{error}
					</Text>
					{errorHint !== undefined && (
						<Text variant="caption" color="error">
							{errorHint}
						</Text>
					)}
				</View>
			)}
		</View>
	);
}

/** A plain style, because `BottomSheetTextInput` does not apply a Unistyles style. */
function getInputStyle(theme: Theme): TextStyle {
	return {
		flex: 1,
		minWidth: 0,
		minHeight: 46,
		paddingHorizontal: theme.space(1.5),
		color: theme.colors.text,
		fontFamily: theme.fonts.regular,
		fontSize: 15,
	};
}

const styles = StyleSheet.create((theme) => ({
	field: { gap: theme.space(0.75) },
	box: {
		flexDirection: "row",
		alignItems: "center",
		borderWidth: 1,
		borderColor: "transparent",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.surface,
	},
	invalidBox: { borderColor: theme.colors.error },
}));
