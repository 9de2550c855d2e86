import type { ReviewerNotes } from '@muster/domain/api/reviewer-notes';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

interface ReviewerNoteProps {
  record: ReviewerNotes & { status: string };
}

/** The current note, then those that it replaced. Renders nothing without any. */
export function ReviewerNote({ record }: ReviewerNoteProps) {
  const { t } = useTranslation();
  return (
    <>
      {record.reviewer_note ? (
        <Notice
          icon={MessageSquareText}
          tone={record.status === 'rejected' ? 'bad' : 'neutral'}
          title={t('labels.reviewerNote')}
          message={record.reviewer_note}
        />
      ) : null}
      {record.earlier_notes.length > 0 && (
        <Notice
          icon={MessageSquareText}
          title={t('labels.earlierNotes')}
          message={record.earlier_notes.join('\n\n')}
        />
      )}
    </>
  );
}
