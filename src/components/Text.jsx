import { Text as NativeText } from 'react-native';
import { TYPE, useColors, useTextScale } from './theme';

/** Text is scaled here and not by the platform, so that charts know how much room their labels take. */
export function useTypeStyle(variant) {
  const { fontSize, lineHeight, maxScale = Infinity, ...face } = TYPE[variant];
  const scale = Math.min(useTextScale(), maxScale);
  return {
    ...face,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    fontVariant: ['tabular-nums'],
  };
}

export function Text({ variant = 'body', tone = 'ink', style, ...props }) {
  const typeStyle = useTypeStyle(variant);
  const color = useColors()[tone];
  return (
    <NativeText allowFontScaling={false} style={[typeStyle, { color, maxWidth: '100%' }, style]} {...props} />
  );
}
