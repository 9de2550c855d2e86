import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Text, type TextColor } from '../text/Text';
import { ValueRow } from './ValueRow';

interface CaptionedRowProps extends ComponentProps<typeof ValueRow> {
  caption: string;
  captionColor?: TextColor;
}

export function CaptionedRow({
  caption,
  captionColor = 'muted',
  ...rowProps
}: CaptionedRowProps) {
  return (
    <View>
      <ValueRow {...rowProps} />
      <Text variant="caption" color={captionColor}>
        {caption}
      </Text>
    </View>
  );
}
