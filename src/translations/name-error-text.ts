import { t } from "i18next";
import type { FieldError } from "react-hook-form";
import type { ZodString } from "zod";

/** Returns the message for a name that `nameSchema` rejected as blank or too long. */
export function getNameErrorText(error: FieldError, nameSchema: ZodString): string {
	return error.type === "too_big"
		? t("common.name.tooLong", { maxLength: nameSchema.maxLength })
		: t("common.name.blank");
}
