import {
	FontSlant,
	type SkCanvas,
	Skia,
	type SkPaint,
	type SkParagraph,
	type SkParagraphBuilder,
	type SkTextStyle,
} from "@shopify/react-native-skia";
import type { Rect } from "~/formats/geometry";
import type { TextStyle } from "~/formats/subtitles/ass/script";
import type { Extent, TextMeasurer } from "../layout/fragments";
import type { FontLibrary } from "./font-library";

/** Text is shaped at one large em size and then scaled, so that Skia's rounding to whole units is negligible. */
const SHAPING_EM_SIZE = 512;
const UNWRAPPED_WIDTH = 1e7;
const MAX_CACHED_WIDTH_COUNT = 4096;

/**
 * Shapes with Skia's Paragraph, which joins Arabic letters and finds fallback fonts for CJK.
 * Lengths are in script units, before `\fscx` and `\fscy`.
 */
export class TextShaper implements TextMeasurer {
	/** A builder owns Skia's cache of shaped text, so one is reused. */
	private readonly builder: SkParagraphBuilder;
	private readonly shapedWidths = new Map<string, number>();

	constructor(
		private readonly fonts: FontLibrary,
		private readonly hasKerning: boolean,
	) {
		this.builder = Skia.ParagraphBuilder.Make({ replaceTabCharacters: true }, fonts.provider);
	}

	measureText(text: string, style: TextStyle): Extent {
		const scale = this.getShapingScale(style);
		const ascent = this.fonts.resolveFont(style).metrics.ascentEm * SHAPING_EM_SIZE * scale;
		const width = text ? this.measureShapedWidth(text, this.createSkiaStyle(style)) * scale : 0;
		return { width, ascent, descent: style.fontSize - ascent };
	}

	/** Draws one line of `text` with the start of its baseline at the origin. */
	drawText(
		canvas: SkCanvas,
		text: string,
		style: TextStyle,
		paint: SkPaint,
		strokeWidth: number,
	): void {
		const scale = this.getShapingScale(style);
		paint.setStrokeWidth(strokeWidth / scale);
		const paragraph = this.shapeText(text, this.createSkiaStyle(style), paint);
		canvas.save();
		canvas.scale(scale, scale);
		for (const rect of this.getDecorationRects(style, paragraph.getMaxIntrinsicWidth())) {
			canvas.drawRect(rect, paint);
		}
		// Skia puts half of the letter spacing before a glyph; ASS puts all of it after.
		const x = -style.letterSpacing / scale / 2;
		paragraph.paint(canvas, x, -(paragraph.getLineMetrics()[0]?.baseline ?? 0));
		canvas.restore();
		paragraph.dispose();
	}

	/** Returns script units per shaped unit. An ASS font size is the ascent plus the descent. */
	private getShapingScale(style: TextStyle): number {
		const { ascentEm, descentEm } = this.fonts.resolveFont(style).metrics;
		return style.fontSize / (ascentEm + descentEm) / SHAPING_EM_SIZE;
	}

	private createSkiaStyle(style: TextStyle): SkTextStyle {
		const slant = style.isItalic ? FontSlant.Italic : FontSlant.Upright;
		return {
			fontFamilies: this.fonts.resolveFont(style).families,
			fontSize: SHAPING_EM_SIZE,
			fontStyle: { weight: style.fontWeight, slant },
			fontFeatures: [{ name: "kern", value: Number(this.hasKerning) }],
			letterSpacing: style.letterSpacing / this.getShapingScale(style),
		};
	}

	private getDecorationRects(style: TextStyle, width: number): Rect[] {
		const { underline, strikeOut } = this.fonts.resolveFont(style).metrics;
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

	private shapeText(text: string, skiaStyle: SkTextStyle, paint?: SkPaint): SkParagraph {
		this.builder.reset();
		const paragraph = this.builder.pushStyle(skiaStyle, paint).addText(text).build();
		paragraph.layout(UNWRAPPED_WIDTH);
		return paragraph;
	}

	private measureShapedWidth(text: string, skiaStyle: SkTextStyle): number {
		const key = JSON.stringify([text, skiaStyle]);
		const cachedWidth = this.shapedWidths.get(key);
		if (cachedWidth !== undefined) {
			return cachedWidth;
		}
		if (this.shapedWidths.size >= MAX_CACHED_WIDTH_COUNT) {
			this.shapedWidths.clear();
		}
		const paragraph = this.shapeText(text, skiaStyle);
		const width = paragraph.getMaxIntrinsicWidth();
		paragraph.dispose();
		this.shapedWidths.set(key, width);
		return width;
	}
}
