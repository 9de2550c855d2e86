import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { ValueRow } from '../../components/cards/ValueRow';
import { Notice } from '../../components/feedback/Notice';
import { useStoreSelector } from '../../hooks/app/useStoreSelector';
import { useFormat } from '../../hooks/format/useFormat';

/** Says why a session ended by itself, and lists the punches that it left unsent. */
export function SignOutNotice() {
  const { t } = useTranslation(['auth', 'uploads']);
  const { formatDate } = useFormat();
  const reason = useStoreSelector(state => state.auth.signOutReason);
  const punches = useStoreSelector(state => state.auth.strandedPunches);

  if (punches.length === 0) {
    return (
      reason && <Notice tone="waiting" message={t(`signedOut.${reason}`)} />
    );
  }
  return (
    <>
      <Notice
        tone="waiting"
        title={t('stranded.title', { count: punches.length })}
        message={t('stranded.message')}
      />
      <Card>
        {punches.map(({ id, type, date, time }) => (
          <ValueRow
            key={id}
            label={t(`uploads:punch.${type}`)}
            value={`${formatDate(date)}, ${time}`}
          />
        ))}
      </Card>
    </>
  );
}
