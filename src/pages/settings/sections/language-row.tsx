import type { ReactNode } from "react";
import { OptionRow } from "~/components/option-row";
import { formatLanguageName } from "~/translations/format-media";

/** ISO 639-1 codes, in the order of their English names. */
const LANGUAGE_CODES =
	"ar zh cs da nl en fi fr de el he hi hu id it ja ko no pl pt ro ru es sv th tr uk vi".split(" ");

interface LanguageRowProps {
	title: string;
	/** The label of the option whose value is null. */
	noPreferenceLabel: string;
	value: string | null;
	onChange(languageCode: string | null): void;
}

export function LanguageRow({ noPreferenceLabel, ...props }: LanguageRowProps): ReactNode {
	const options = LANGUAGE_CODES.map((code) => ({
		value: code,
		label: formatLanguageName(code) ?? code,
	}));
	return <OptionRow {...props} options={[{ value: null, label: noPreferenceLabel }, ...options]} />;
}
