import { punchTypeSchema } from '@muster/domain/punches/schemas';
import type { DraftRow } from '@muster/domain/regularizations/draft';
import { toLocalDate, toLocalTime } from '@muster/domain/time/zone';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/buttons/TextButton';
import { DateTimeInput } from '../../components/fields/DateTimeInput';
import { Field } from '../../components/fields/Field';
import { FieldRow } from '../../components/fields/FieldRow';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import type { DraftEditor } from '../../hooks/regularizations/draft-editor';
import { spacing } from '../../themes/metrics';

interface PunchEditorProps {
  row: DraftRow;
  editor: DraftEditor;
}

export function PunchEditor({ row, editor }: PunchEditorProps) {
  const { t } = useTranslation('regularizations');
  const { change, proposed_time, punch_type } = row;
  const epochMs = proposed_time ? Date.parse(proposed_time) : null;
  const timeLabel = t(`form.times.${punch_type}`);

  return (
    <View style={styles.editor}>
      {change !== 'removed' && (
        <>
          <SegmentedControl
            label={t('form.type')}
            options={punchTypeSchema.options.map(value => ({
              value,
              label: t(`form.types.${value}`),
            }))}
            value={punch_type}
            onChange={type => editor.setType(row, type)}
          />
          <FieldRow>
            <Field label={timeLabel}>
              <DateTimeInput
                mode="time"
                label={timeLabel}
                value={
                  epochMs ? toLocalTime(epochMs, editor.timeZone) : undefined
                }
                onChange={time => editor.setTime(row, time)}
              />
            </Field>
            {epochMs !== null && (
              <Field label={t('form.calendarDate')}>
                <DateTimeInput
                  mode="date"
                  label={t('form.calendarDate')}
                  value={toLocalDate(epochMs, editor.timeZone)}
                  onChange={date => editor.setDate(row, date, epochMs)}
                />
              </Field>
            )}
          </FieldRow>
        </>
      )}
      <View style={styles.actions}>
        {(change === 'changed' || change === 'removed') && (
          <TextButton
            icon={Undo}
            label={t('form.undo')}
            onPress={() => editor.discardEdit(row)}
          />
        )}
        {change !== 'removed' && (
          <TextButton
            icon={Trash}
            color="bad"
            label={t('form.remove')}
            onPress={() => editor.removePunch(row)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
  },
});
