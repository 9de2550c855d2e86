import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** The shape of a `forwardRef` component, which is what react-native-web exports. */
interface TextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, textScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  if (!allowFontScaling || !fontSize) {
    return props;
  }
  const factor = Math.min(textScale, maxFontSizeMultiplier || Infinity);
  const scaledStyle = {
    fontSize: fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
  return { ...props, style: [style, scaledStyle] };
}

/**
 * Emulates the system's text size. react-native-web reports a `fontScale` of 1,
 * and ignores `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function installTextScale(textScale: number): void {
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, textScale), ref);
  }

  function setFontScale() {
    Dimensions.get('window').fontScale = textScale;
  }
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
