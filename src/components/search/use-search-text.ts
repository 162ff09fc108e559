import { useState } from "react";
import { useDebounce } from "use-debounce";

const DEBOUNCE_DELAY_MS = 120;

interface SearchText {
	/** The content of the field. */
	inputText: string;
	/** The trimmed `inputText` as of the last pause in typing. */
	searchText: string;
	setInputText(text: string): void;
}

export function useSearchText(): SearchText {
	const [inputText, setInputText] = useState("");
	const [searchText] = useDebounce(inputText.trim(), DEBOUNCE_DELAY_MS);
	return { inputText, searchText, setInputText };
}
