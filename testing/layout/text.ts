// An estimate of how the system's fonts set a text, a little on the wide side.
import memoize from 'lodash.memoize';
import { StyleSheet } from 'react-native';

const EM_WIDTHS = [
  [/[\ue000-\uf8ff]/, 1],
  [/[ㄱ-ㅣ가-힣]/, 0.92],
  [/[mwMW…%]/, 0.85],
  [/[ijlI.,:;!'’·\s]/, 0.27],
  [/[frt()/-]/, 0.37],
  [/[A-Z]/, 0.66],
  [/\d/, 0.57],
  [/./, 0.55],
];
const LEAST_EMS = 4;
const BOLD_WIDENING = 1.05;
const NATURAL_LINE_HEIGHT = 1.2;

const measureLetter = memoize((letter) => EM_WIDTHS.find(([kind]) => kind.test(letter))[1]);
const readText = (node) => (typeof node === 'string' ? node : node.children.map(readText).join(''));

export function createText(element, fontScale) {
  const { style, allowFontScaling = true, maxFontSizeMultiplier, numberOfLines, placeholder } = element.props;
  const { fontSize = 14, lineHeight, fontWeight, fontFamily = '' } = StyleSheet.flatten(style) ?? {};
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const em = fontSize * scale;
  const isBold = fontWeight >= 600 || fontWeight === 'bold' || fontFamily.includes('Bold');
  const content = placeholder ?? readText(element);
  const paragraphs = content.split('\n').map((paragraph) => paragraph.split(/(?<= )/));

  // Korean may break between syllables, and one line may end in an ellipsis.
  const mayBreakWords = /[가-힣]/.test(content) || numberOfLines === 1;

  const measure = (run) =>
    [...run.trimEnd()].reduce((sum, letter) => sum + measureLetter(letter), 0) *
    em *
    (isBold ? BOLD_WIDENING : 1);

  function breakLines(words, room) {
    const lines = [''];
    for (const piece of words.flatMap((word) => (measure(word) > room ? [...word] : word))) {
      if (lines.at(-1) && measure(lines.at(-1) + piece) > room) lines.push('');
      lines[lines.length - 1] += piece;
    }
    return lines;
  }

  return {
    content,
    scale,
    leastWidth: Math.min(
      Math.max(...paragraphs.flat().map(measure)),
      mayBreakWords ? LEAST_EMS * em : Infinity,
    ),
    fit(room) {
      // The slack covers Yoga's single-precision sums.
      const lines = paragraphs.flatMap((words) => breakLines(words, room + 0.01));
      const lineCount = Math.min(lines.length, placeholder ? 1 : numberOfLines || Infinity);
      return {
        // As on both phones, a text that wraps takes all the room.
        width: lines.length > paragraphs.length ? room : Math.max(...lines.map(measure)),
        height:
          lineCount *
          (lineHeight ? lineHeight * scale : em * (fontFamily === 'ionicons' ? 1 : NATURAL_LINE_HEIGHT)),
      };
    },
  };
}
