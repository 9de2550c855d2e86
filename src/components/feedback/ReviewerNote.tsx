import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

interface ReviewerNoteProps {
  record: { status: string; reviewer_note: string | null };
}

/** Renders nothing for a record without a note. */
export function ReviewerNote({ record }: ReviewerNoteProps) {
  const { t } = useTranslation();
  return record.reviewer_note ? (
    <Notice
      icon={MessageSquareText}
      tone={record.status === 'rejected' ? 'bad' : 'neutral'}
      title={t('labels.reviewerNote')}
      message={record.reviewer_note}
    />
  ) : null;
}
