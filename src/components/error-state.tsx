import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import type { IconComponent } from "~/primitives/icon";
import { ErrorIcon } from "~/primitives/icons";
import { getErrorText } from "~/translations/error-text";
import { EmptyState } from "./empty-state";

interface ErrorStateProps {
	error: unknown;
	icon?: IconComponent;
	onRetry(): void;
}

export function ErrorState({ error, icon = ErrorIcon, onRetry }: ErrorStateProps): ReactNode {
	const { t } = useTranslation();
	const { title, hint } = getErrorText(error);
	return (
		<EmptyState icon={icon} title={title} message={hint}>
			<Button label={t("common.retry")} onPress={onRetry} />
		</EmptyState>
	);
}
