import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import type { SelfieStatus } from '../../hooks/punch/useSelfieCheck';
import { SELFIE_CHECK_STATES } from './check-states';
import { CheckRow } from './CheckRow';

interface SelfieRowProps {
  status: SelfieStatus;
}

function getTitleKey(status: SelfieStatus) {
  switch (status) {
    case 'no_face':
    case 'multiple_faces':
      return 'unclear';
    case 'denied':
    case 'camera_error':
      return status;
    default:
      return 'default';
  }
}

export function SelfieRow({ status }: SelfieRowProps) {
  const { t } = useTranslation('punch');
  return (
    <CheckRow
      icon={ScanFace}
      state={SELFIE_CHECK_STATES[status]}
      title={t(`selfie.titles.${getTitleKey(status)}`)}
      caption={t(`selfie.captions.${status}`)}
    />
  );
}
