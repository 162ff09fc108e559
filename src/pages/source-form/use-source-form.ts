import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import {
	type DefaultValues,
	type FieldValues,
	type Path,
	type UseFormReturn,
	useForm,
	useFormState,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { ZodType } from "zod";
import { useDiscardConfirmation } from "~/components/navigation/use-discard-confirmation";
import type { AppContext } from "~/domain/app-context";
import { connectWithPermission } from "~/domain/connections/local-network-access";
import { type ErrorCode, getErrorCode } from "~/models/app-error";
import type { Source } from "~/models/source";
import { showToast } from "~/primitives/toast";
import { useWorkflow } from "~/queries/use-workflow";
import { useAbortOnUnmount } from "./use-abort-on-unmount";

export interface SourceFormProps {
	/** The source being edited. Absent when the form adds one. */
	source?: Source;
}

interface SourceFormOptions<Values extends FieldValues> extends SourceFormProps {
	/** Each rule's message is an `ErrorCode`; see `field-schemas.ts`. */
	schema: ZodType<Values, Values>;
	defaultValues: DefaultValues<Values>;
	/** The field below which each failure of `connect` appears. */
	errorFields: Partial<Record<ErrorCode, Path<Values>>> & { default: Path<Values> };
	/** Tests the connection and saves the source. `signal` aborts when the form closes. */
	connect(context: AppContext, values: Values, signal: AbortSignal): Promise<Source>;
}

export interface SourceFormControls<Values extends FieldValues>
	extends Pick<
		UseFormReturn<Values>,
		"control" | "getValues" | "setFocus" | "setValue" | "trigger"
	> {
	isBusy: boolean;
	/** False when the form adds a source or signs in to one again. */
	isSignedIn: boolean;
	/** A blank password then keeps the saved sign-in. */
	hasSavedSecret: boolean;
	submitForm(): void;
	/** With `closeForm`, reports the outcome of a second way to connect, such as picking a file. */
	showError(error: unknown): void;
	closeForm(savedSource: Pick<Source, "id" | "name">): void;
}

/** The submit flow of every source form: validate, connect, then show the error or close. */
export function useSourceForm<Values extends FieldValues>({
	source,
	schema,
	defaultValues,
	errorFields,
	connect,
}: SourceFormOptions<Values>): SourceFormControls<Values> {
	const { t } = useTranslation();
	const { control, getValues, handleSubmit, setError, setFocus, setValue, trigger } =
		useForm<Values>({
			resolver: zodResolver(schema),
			defaultValues,
		});
	const allowClosing = useDiscardConfirmation(
		useFormState({ control }).isDirty,
		"sourceForm.discard",
	);
	const createAbortController = useAbortOnUnmount();

	const connection = useWorkflow(
		(context, values: Values) => {
			const { signal } = createAbortController();
			return connectWithPermission(context, () => connect(context, values, signal));
		},
		{ meta: { hasInlineError: true } },
	);
	const isBusy = connection.isPending || connection.isSuccess;
	const isSignedIn = source !== undefined && source.status !== "auth_failed";

	function showError(error: unknown): void {
		const code = getErrorCode(error);
		const message = code === "auth_failed" ? "wrong_credentials" : code;
		setError(errorFields[code] ?? errorFields.default, { message }, { shouldFocus: true });
	}

	function closeForm({ id, name }: Pick<Source, "id" | "name">): void {
		allowClosing();
		router.back();
		if (source) {
			showToast(t("sourceForm.saved", { name }));
		} else {
			router.replace(`/(tabs)/(sources)/library/${id}`);
		}
	}

	function startConnection(values: Values): void {
		if (!isBusy) {
			Keyboard.dismiss();
			connection.mutate(values, { onSuccess: closeForm, onError: showError });
		}
	}

	const submitForm = (): void => void handleSubmit(startConnection)();
	return {
		control,
		getValues,
		setFocus,
		setValue,
		trigger,
		isBusy,
		isSignedIn,
		hasSavedSecret: isSignedIn && Boolean(source.username),
		submitForm,
		showError,
		closeForm,
	};
}
