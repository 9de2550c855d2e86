import type { DaySummary } from '@muster/domain/attendance/schemas';
import { isEditComplete } from '@muster/domain/regularizations/draft';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/buttons/TextButton';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { SectionHeader } from '../../components/layout/SectionHeader';
import type { DraftEditor } from '../../hooks/regularizations/draft-editor';
import { spacing } from '../../themes/metrics';
import { DraftPunchRow } from './DraftPunchRow';
import { PunchEditor } from './PunchEditor';

interface DraftPunchesProps {
  day: DaySummary;
  editor: DraftEditor;
  isDisabled: boolean;
}

/** The day's punches with the draft's changes. A row opens in place to be edited. */
export function DraftPunches({ day, editor, isDisabled }: DraftPunchesProps) {
  const { t } = useTranslation(['regularizations', 'attendance']);
  const [expandedKey, setExpandedKey] = useState<string>();

  return (
    <>
      <SectionHeader title={t('attendance:detail.punches')} />
      <Card style={styles.card}>
        {editor.rows.map(row => {
          const isExpanded =
            !isDisabled && (row.key === expandedKey || !isEditComplete(row));
          return (
            <Fragment key={row.key}>
              <DraftPunchRow
                date={day.date}
                row={row}
                isUnpaired={day.extra_punches.some(({ id }) => id === row.key)}
                isExpanded={isExpanded}
                onPress={() => setExpandedKey(isExpanded ? undefined : row.key)}
              />
              {isExpanded && <PunchEditor row={row} editor={editor} />}
              <Divider />
            </Fragment>
          );
        })}
        <View style={styles.add}>
          <TextButton
            icon={Plus}
            label={t('form.add')}
            isDisabled={isDisabled}
            onPress={() => setExpandedKey(editor.addPunch())}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  add: { alignItems: 'flex-start' },
});
