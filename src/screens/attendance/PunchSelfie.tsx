import type { Punch } from '@muster/domain/punches/schemas';
import { Thumbnail } from '../../components/media/Thumbnail';
import { useQueuedSelfieUri } from '../../hooks/attendance/useQueuedSelfieUri';
import { scaleSize } from '../../themes/scale';

const THUMBNAIL_OPTIONS = { mime: 'image/jpeg', size: scaleSize(64) };

interface PunchSelfieProps {
  punch: Punch;
  label: string;
}

export function PunchSelfie({ punch, label }: PunchSelfieProps) {
  const queuedUri = useQueuedSelfieUri(punch.id);
  if (queuedUri) {
    return <Thumbnail {...THUMBNAIL_OPTIONS} label={label} uri={queuedUri} />;
  }
  return punch.selfie_path ? (
    <Thumbnail {...THUMBNAIL_OPTIONS} label={label} path={punch.selfie_path} />
  ) : null;
}
