import { createMultibyteEncoder } from "@exodus/bytes/multi-byte.js";
import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import * as fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { decodeText } from "./decode-text";

const JAPANESE_TEXT =
	"明日の朝、駅で待っています。電車に遅れないでください。切符はもう買いました。";

/** Hermes has no CJK decoders. Node's would hide a dependency of the libraries on them. */
class HermesTextDecoder extends TextDecoder {
	constructor(label?: string, options?: TextDecoderOptions) {
		super(label, options);
		if (/^(?:gb|big5|shift_jis|euc|iso-2022)/.test(this.encoding)) {
			throw new RangeError(`Unsupported encoding: label=${label}`);
		}
	}
}
vi.stubGlobal("TextDecoder", HermesTextDecoder);

describe("decodeText", () => {
	it.each([
		["windows-1252", "¿Qué pasó con el último tren? Mañana estaré en la estación."],
		["windows-1250", "Pociąg odjeżdża o świcie. Będę czekał na ciebie, więc się nie spóźnij."],
		["windows-1251", "Поезд отправляется на рассвете. Я буду ждать тебя на вокзале."],
		["koi8-r", "Поезд отправляется на рассвете. Я буду ждать тебя на вокзале."],
		["windows-1253", "Το τρένο φεύγει την αυγή. Θα σε περιμένω στον σταθμό. Άργησες."],
		["windows-1254", "Tren şafakta kalkıyor. Seni istasyonda bekleyeceğim, sakın geç kalma."],
		["windows-1255", "הרכבת יוצאת עם שחר. אני אחכה לך בתחנה, אל תאחר."],
		["windows-1256", "يغادر القطار عند الفجر. سأنتظرك في المحطة فلا تتأخر."],
		["windows-874", "รถไฟจะออกตอนเช้า ฉันจะรอคุณที่สถานี อย่ามาสายนะ"],
	])("decodes %s", (encoding, text) => {
		expect(decodeText(createSinglebyteEncoder(encoding)(text))).toBe(text);
	});

	it.each([
		["gbk", "火车明天早上出发，我会在车站等你，请不要迟到。车票已经买好了。"],
		["big5", "火車明天早上出發，我會在車站等你，請不要遲到。車票已經買好了。"],
		["shift_jis", JAPANESE_TEXT],
		["euc-jp", JAPANESE_TEXT],
		["iso-2022-jp", JAPANESE_TEXT],
		["euc-kr", "기차는 내일 아침에 출발합니다. 역에서 기다릴 테니 늦지 마세요."],
	])("decodes %s", (encoding, text) => {
		expect(decodeText(createMultibyteEncoder(encoding)(text))).toBe(text);
	});

	const text = "The café opens at dawn.";
	it.each([
		["UTF-8", Buffer.from(text)],
		["UTF-8 with a BOM", Buffer.from(`\ufeff${text}`)],
		["UTF-16LE", Buffer.from(text, "utf16le")],
		["UTF-16LE with a BOM", Buffer.from(`\ufeff${text}`, "utf16le")],
		["UTF-16BE", Buffer.from(text, "utf16le").swap16()],
		["UTF-16BE with a BOM", Buffer.from(`\ufeff${text}`, "utf16le").swap16()],
	])("decodes %s", (_encoding, bytes) => {
		expect(decodeText(bytes)).toBe(text);
	});

	it("decodes UTF-8 whose only accent follows 300 KB of ASCII", () => {
		const bytes = Buffer.from(`${"Plain line\n".repeat(30_000)}café`);

		expect(decodeText(bytes).slice(-4)).toBe("café");
	});

	it("returns a string for arbitrary bytes", () => {
		const property = fc.property(fc.uint8Array(), (bytes) => {
			expect(decodeText(bytes)).toBeTypeOf("string");
		});

		fc.assert(property, { seed: 1, numRuns: 200 });
	});
});
