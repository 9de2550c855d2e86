import type { PunchType } from '@muster/domain/punches/schemas';
import {
  MISSING_PUNCH_OPTIONS,
  listMissingTypes,
} from '@muster/domain/regularizations/draft';
import { toLocalDate } from '@muster/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { FormError } from '../../components/feedback/FormError';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FieldRow } from '../../components/fields/FieldRow';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { useTimeZone } from '../../hooks/app/useTimeZone';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { useFormat } from '../../hooks/format/useFormat';
import type { RegularizationForm } from '../../hooks/regularizations/useRegularizationForm';
import { AskHrButton } from '../attendance/AskHrButton';

/** The missing punches, their times, and the rule that refuses them. */
export function MissingPunchFields({
  form: { control },
  draft,
  proposals,
  violation,
}: RegularizationForm) {
  const { t } = useTranslation('regularizations');
  const { formatDate } = useFormat();
  const getErrorMessage = useErrorMessage();
  const timeZone = useTimeZone();

  /** Names the date of a punch that is not on the day being corrected. */
  function getDateHint(type: PunchType): string | undefined {
    const proposal = proposals.find(({ punch_type }) => punch_type === type);
    const date =
      proposal && toLocalDate(Date.parse(proposal.proposed_time), timeZone);
    return date && date !== draft.date
      ? t('form.onDate', { date: formatDate(date) })
      : undefined;
  }

  return (
    <>
      <SegmentedField
        control={control}
        name="missing"
        label={t('form.missing')}
        options={MISSING_PUNCH_OPTIONS.map(value => ({
          value,
          label: t(`form.missingOptions.${value}`),
        }))}
      />
      <FieldRow>
        {listMissingTypes(draft.missing).map(type => (
          <DateTimeField
            key={type}
            control={control}
            name={`times.${type}`}
            mode="time"
            label={t(`form.times.${type}`)}
            hint={getDateHint(type)}
            isInvalid={violation !== null}
          />
        ))}
      </FieldRow>
      <FormError message={violation && getErrorMessage(violation)} />
      {violation?.code === 'regularization_order' && (
        <AskHrButton date={draft.date} />
      )}
    </>
  );
}
