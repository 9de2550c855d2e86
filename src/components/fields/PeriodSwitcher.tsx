import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useChangeAnnouncement } from '../../hooks/feedback/useChangeAnnouncement';
import { spacing } from '../../themes/metrics';
import type { Action } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

type StepAction = Action & { isDisabled?: boolean };

interface PeriodSwitcherProps {
  title: string;
  previous: StepAction;
  next: StepAction;
}

export function PeriodSwitcher({ title, previous, next }: PeriodSwitcherProps) {
  useChangeAnnouncement(title);
  return (
    <View style={styles.row}>
      <IconButton icon={ChevronLeft} {...previous} />
      <Text
        role="heading"
        variant="button"
        color="good"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton icon={ChevronRight} {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the chevrons, not their touch targets, with the gutter.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  title: { flex: 1 },
});
