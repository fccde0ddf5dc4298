import type { Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { scriptRuns } from '@/i18n/scripts';
import { type Face, fontFor, opticalScale } from '@/theme/fonts';
import { TEXT_SIZES, type TextSize } from '@/theme/metrics';
import type { Ink } from '@/theme/palettes';
import { usePalette } from '@/theme/styles';

import { useLargeText } from '../context';

/** Under a large system font, headings start smaller, or one word would not fit on a line. */
const TEMPERED_HEADING = 22;

interface WordsProps extends Pick<TextProps, 'role' | 'style'> {
  children: string;
  size?: TextSize;
  face?: Face;
  ink?: Ink;
  centred?: boolean;
  ref?: Ref<Text>;
}

/** The spec's phrases are in lower case, which suits the voice but not the screen. */
export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** All text. Each script gets its own bundled font, and room for its vowel marks. */
export function Words({
  children,
  size = 'body',
  face = 'plain',
  ink = 'text',
  centred,
  style,
  ...rest
}: WordsProps) {
  const palette = usePalette();
  const [first, ...others] = scriptRuns(children);
  const largest = useLargeText() ? TEMPERED_HEADING : Infinity;
  const fontSize = Math.min(TEXT_SIZES[size], largest) * opticalScale(first.script);
  const leading = (first.script ?? 'Latn') === 'Latn' ? 1.25 : 1.55;

  return (
    <Text
      {...rest}
      style={[
        {
          color: palette[ink],
          fontFamily: fontFor(first.script, face),
          fontSize,
          lineHeight: Math.round(fontSize * leading),
          flexShrink: 1,
          maxWidth: '100%',
        },
        centred && { textAlign: 'center' },
        style,
      ]}
    >
      {first.text}
      {others.map(({ text, script }, index) => (
        <Text key={index} style={{ fontFamily: fontFor(script, face) }}>
          {text}
        </Text>
      ))}
    </Text>
  );
}
