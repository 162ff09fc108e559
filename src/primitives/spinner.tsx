import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import type { ForegroundColor } from "~/theme/themes";
import { useTheme } from "~/theme/use-theme";

interface SpinnerProps {
	size?: "small" | "large";
	color?: ForegroundColor;
}

export function Spinner({ size, color = "text" }: SpinnerProps): ReactNode {
	const { t } = useTranslation();
	const theme = useTheme();
	return (
		<ActivityIndicator aria-label={t("common.loading")} size={size} color={theme.colors[color]} />
	);
}
