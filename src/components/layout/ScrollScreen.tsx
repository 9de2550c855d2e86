import {
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Screen, type ScreenProps } from './Screen';
import { useScreenLayout } from './useScreenLayout';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface ScrollScreenProps extends ScreenProps {
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
}

/** A `Screen` whose children form one evenly spaced, scrolling column. */
export function ScrollScreen({
  refreshControl,
  contentStyle,
  children,
  ...screenProps
}: ScrollScreenProps) {
  const layout = useScreenLayout(Boolean(screenProps.footer));
  const keyboardProps = useScrollToFocusedInput();
  return (
    <Screen {...screenProps}>
      <ScrollView
        {...keyboardProps}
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
