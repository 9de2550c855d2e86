import type { DraftRow } from '@muster/domain/regularizations/draft';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/text/Icon';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { sizes, spacing } from '../../themes/metrics';
import { ChangeRow } from './ChangeRow';

interface DraftPunchRowProps {
  /** The day being corrected. */
  date: string;
  row: DraftRow;
  isUnpaired: boolean;
  isExpanded: boolean;
  onPress(): void;
}

export function DraftPunchRow({
  date,
  row,
  isUnpaired,
  isExpanded,
  onPress,
}: DraftPunchRowProps) {
  const { t } = useTranslation(['regularizations', 'attendance']);
  const { formatTimeOn } = useDayFormat();
  const { change, original, proposed_time, punch_type } = row;

  function getCaption(): string | null | undefined {
    if (change === 'none') {
      return isUnpaired
        ? t('attendance:punch.notCounted')
        : original?.site_name;
    }
    return change === 'changed' && original?.type !== punch_type
      ? t(`changes.retyped.${punch_type}`)
      : t(`changes.${change}`);
  }

  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <ChangeRow
        label={t(`attendance:punch.types.${punch_type}`)}
        caption={getCaption()}
        captionColor={change === 'none' ? 'muted' : 'waiting'}
        before={original ? formatTimeOn(date, original.taken_at) : undefined}
        after={proposed_time ? formatTimeOn(date, proposed_time) : undefined}
      />
      <Icon
        icon={isExpanded ? ChevronDown : ChevronRight}
        color="muted"
        size={sizes.iconSmall}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
