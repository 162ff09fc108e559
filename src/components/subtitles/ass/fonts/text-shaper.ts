import {
	FontSlant,
	type SkCanvas,
	Skia,
	type SkPaint,
	type SkParagraph,
	type SkTextStyle,
} from "@shopify/react-native-skia";
import type { Rect } from "~/formats/geometry";
import type { TextStyle } from "~/formats/subtitles/ass/script";
import type { TextMeasurer } from "../layout/fragments";
import type { FontLibrary } from "./font-library";

/** Text is shaped at one large em size and then scaled, so that Skia's rounding to whole units is negligible. */
const SHAPING_EM_SIZE = 512;
const UNWRAPPED_WIDTH = 1e7;
const MAX_CACHED_WIDTH_COUNT = 4096;

/** Works in script units, before `\fscx` and `\fscy`. */
export interface TextShaper extends TextMeasurer {
	/** Draws one line of `text` with the start of its baseline at the origin. */
	drawText(
		canvas: SkCanvas,
		text: string,
		style: TextStyle,
		paint: SkPaint,
		strokeWidth: number,
	): void;
}

/** Shapes with Skia's Paragraph, which joins Arabic letters and finds fallback fonts for CJK. */
export function createTextShaper(fonts: FontLibrary, hasKerning: boolean): TextShaper {
	// A builder owns Skia's cache of shaped text, so one is reused.
	const builder = Skia.ParagraphBuilder.Make({ replaceTabCharacters: true }, fonts.provider);
	const fontFeatures = [{ name: "kern", value: Number(hasKerning) }];
	const shapedWidths = new Map<string, number>();

	/** Returns script units per shaped unit. An ASS font size is the ascent plus the descent. */
	function getShapingScale(style: TextStyle): number {
		const { ascentEm, descentEm } = fonts.resolveFont(style).metrics;
		return style.fontSize / (ascentEm + descentEm) / SHAPING_EM_SIZE;
	}

	function createSkiaStyle(style: TextStyle): SkTextStyle {
		const slant = style.isItalic ? FontSlant.Italic : FontSlant.Upright;
		return {
			fontFamilies: fonts.resolveFont(style).families,
			fontSize: SHAPING_EM_SIZE,
			fontStyle: { weight: style.fontWeight, slant },
			fontFeatures,
			letterSpacing: style.letterSpacing / getShapingScale(style),
		};
	}

	function getDecorationRects(style: TextStyle, width: number): Rect[] {
		const { underline, strikeOut } = fonts.resolveFont(style).metrics;
		const lines = [
			...(style.isUnderlined ? [underline] : []),
			...(style.isStruckOut ? [strikeOut] : []),
		];
		return lines.map(({ positionEm, thicknessEm }) => ({
			x: 0,
			y: -(positionEm + thicknessEm / 2) * SHAPING_EM_SIZE,
			width,
			height: thicknessEm * SHAPING_EM_SIZE,
		}));
	}

	function shapeText(text: string, skiaStyle: SkTextStyle, paint?: SkPaint): SkParagraph {
		builder.reset();
		const paragraph = builder.pushStyle(skiaStyle, paint).addText(text).build();
		paragraph.layout(UNWRAPPED_WIDTH);
		return paragraph;
	}

	function measureShapedWidth(text: string, skiaStyle: SkTextStyle): number {
		const key = JSON.stringify([text, skiaStyle]);
		const cachedWidth = shapedWidths.get(key);
		if (cachedWidth !== undefined) {
			return cachedWidth;
		}
		if (shapedWidths.size >= MAX_CACHED_WIDTH_COUNT) {
			shapedWidths.clear();
		}
		const paragraph = shapeText(text, skiaStyle);
		const width = paragraph.getMaxIntrinsicWidth();
		paragraph.dispose();
		shapedWidths.set(key, width);
		return width;
	}

	return {
		measureText(text, style) {
			const scale = getShapingScale(style);
			const ascent = fonts.resolveFont(style).metrics.ascentEm * SHAPING_EM_SIZE * scale;
			const width = text ? measureShapedWidth(text, createSkiaStyle(style)) * scale : 0;
			return { width, ascent, descent: style.fontSize - ascent };
		},
		drawText(canvas, text, style, paint, strokeWidth) {
			const scale = getShapingScale(style);
			paint.setStrokeWidth(strokeWidth / scale);
			const paragraph = shapeText(text, createSkiaStyle(style), paint);
			canvas.save();
			canvas.scale(scale, scale);
			for (const rect of getDecorationRects(style, paragraph.getMaxIntrinsicWidth())) {
				canvas.drawRect(rect, paint);
			}
			// Skia puts half of the letter spacing before a glyph; ASS puts all of it after.
			const x = -style.letterSpacing / scale / 2;
			paragraph.paint(canvas, x, -(paragraph.getLineMetrics()[0]?.baseline ?? 0));
			canvas.restore();
			paragraph.dispose();
		},
	};
}
