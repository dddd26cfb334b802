import { useState } from 'react';
import { Text as NativeText, useWindowDimensions, View } from 'react-native';
import { type ColorName, sizes, typeScale, useTheme } from '@/theme';
import { Text, type TextProps } from './Text';

/** The width of a tabular semibold Inter digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

/** Colours the text from `startIndex` to its end. */
export interface TextHighlight {
  startIndex: number;
  tone: ColorName;
}

interface FittedTextProps extends TextProps {
  highlight?: TextHighlight;
  children: string;
}

/** A headline figure on one line, whose font shrinks until every digit fits. */
export function FittedText({
  variant = 'display',
  highlight,
  children,
  ...props
}: FittedTextProps) {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(windowSize.width - 2 * sizes.gutter);
  const { fontSize, letterSpacing } = typeScale[variant];
  const scale = Math.min(1, width / (children.length * CHARACTER_WIDTH_RATIO * fontSize));

  return (
    <View
      className="self-stretch"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Text
        variant={variant}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: fontSize * scale, letterSpacing: letterSpacing * scale }}
        {...props}
      >
        {children.slice(0, highlight?.startIndex)}
        {highlight && (
          <NativeText style={{ color: colors[highlight.tone] }}>
            {children.slice(highlight.startIndex)}
          </NativeText>
        )}
      </Text>
    </View>
  );
}
