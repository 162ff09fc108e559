import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SectionHeader } from "./section-header";

interface SectionProps {
	title: string;
	action?: ReactNode;
	children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
	return (
		<View role="region" aria-label={title} style={styles.section}>
			<SectionHeader title={title} action={action} />
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	section: { marginBottom: theme.space(2) },
}));
