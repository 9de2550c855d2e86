import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useProfile } from '../../hooks/auth/useProfile';

/** Says why the app is read-only; absent once the profile is approved. */
export function ApprovalNotice() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { onboarding_status: status, reviewer_note: note } = useProfile();
  if (status === 'approved') {
    return null;
  }

  const title = t(`approval.${status}.title`);
  const message =
    status === 'rejected' && note
      ? t('approval.rejected.note', { note })
      : t(`approval.${status}.message`);
  if (status === 'pending_review') {
    return (
      <Notice tone="waiting" icon={Hourglass} title={title} message={message} />
    );
  }
  return (
    <Notice
      tone={status === 'rejected' ? 'bad' : 'neutral'}
      title={title}
      message={message}
      action={{
        label: t(`approval.${status}.action`),
        onPress: () =>
          navigation.navigate('Onboarding', undefined, { pop: true }),
      }}
    />
  );
}
