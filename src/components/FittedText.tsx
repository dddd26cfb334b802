import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sizes, typeScale } from '@/theme';
import { Text, type TextProps } from './Text';

/** The width of a tabular semibold Inter digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

interface FittedTextProps extends TextProps {
  children: string;
}

/** A headline figure on one line, whose font shrinks until every digit fits. */
export function FittedText({ variant = 'display', children, ...props }: FittedTextProps) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * sizes.gutter);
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
        {children}
      </Text>
    </View>
  );
}
