import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/app/useOpenUrl';
import { splitLinks } from '../../utils/split-links';
import { Text } from './Text';

interface LinkedTextProps extends Pick<
  ComponentProps<typeof Text>,
  'variant' | 'color'
> {
  text: string;
}

/** Selectable text that someone wrote, whose web addresses open in the browser. */
export function LinkedText({ text, variant, color }: LinkedTextProps) {
  const openUrl = useOpenUrl();
  return (
    <Text selectable variant={variant} color={color}>
      {splitLinks(text).map(({ text: partText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={variant}
            color={color ?? 'good'}
            style={styles.link}
            onPress={() => openUrl(url)}
          >
            {partText}
          </Text>
        ) : (
          partText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
