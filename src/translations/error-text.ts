import { t } from "i18next";
import { getErrorCode } from "~/models/app-error";

export interface ErrorText {
	/** The cause. */
	title: string;
	/** What the user can do about it. */
	hint: string;
}

export function getErrorText(error: unknown): ErrorText {
	const code = getErrorCode(error);
	return { title: t(`errors.${code}.title`), hint: t(`errors.${code}.hint`) };
}
