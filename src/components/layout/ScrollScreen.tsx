import type { Ref } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Screen, type ScreenProps } from './Screen';
import { useScreenLayout } from './useScreenLayout';

interface ScrollScreenProps extends ScreenProps {
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
}

/** A `Screen` whose children form one evenly spaced, scrolling column. */
export function ScrollScreen({
  scrollRef,
  refreshControl,
  contentStyle,
  children,
  ...screenProps
}: ScrollScreenProps) {
  const layout = useScreenLayout(Boolean(screenProps.footer));
  return (
    <Screen {...screenProps}>
      <ScrollView
        ref={scrollRef}
        // Lets a hardware keyboard scroll content that has no controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[layout.contentStyle, contentStyle]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
