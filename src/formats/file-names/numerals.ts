const CJK_DIGITS = "零一二三四五六七八九";
const CJK_MULTIPLIERS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };

/** Regular expression source for the input of `parseNumeral`. */
export const NUMERAL = String.raw`(?:\d{1,4}|[${CJK_DIGITS}十百千]{1,7})`;

/** Parses decimal digits or a Chinese numeral, such as 二十三 (23). */
export function parseNumeral(numeral: string): number {
	const decimalValue = Number(numeral);
	if (!Number.isNaN(decimalValue)) {
		return decimalValue;
	}
	let total = 0;
	let digits = 0;
	for (const character of numeral) {
		const multiplier = CJK_MULTIPLIERS[character];
		if (multiplier) {
			total += (digits || 1) * multiplier;
			digits = 0;
		} else {
			digits = digits * 10 + CJK_DIGITS.indexOf(character);
		}
	}
	return total + digits;
}
