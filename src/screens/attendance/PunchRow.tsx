import type { Punch } from '@muster/domain/punches/schemas';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { IconText } from '../../components/text/IconText';
import { Text } from '../../components/text/Text';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { spacing } from '../../themes/metrics';
import { PunchSelfie } from './PunchSelfie';

const FLAG_STYLE = { icon: Flag, tone: 'waiting' } as const;

const ATTRIBUTE_STYLES = {
  inside_site: { icon: MapPin, tone: 'muted' },
  outside_site: { icon: MapPinOff, tone: 'waiting' },
  mock_location: FLAG_STYLE,
  offline: FLAG_STYLE,
  clock_skew: FLAG_STYLE,
  time_unverified: FLAG_STYLE,
  old_mode: FLAG_STYLE,
  uploaded: { icon: CloudCheck, tone: 'muted' },
  queued: { icon: CloudUpload, tone: 'waiting' },
  regularized: { icon: ClipboardPen, tone: 'neutral' },
} as const;

type PunchAttribute = keyof typeof ATTRIBUTE_STYLES;

interface PunchRowProps {
  /** The day to which `punch` belongs. */
  date: string;
  punch: Punch;
  isExtra: boolean;
}

function listAttributes(punch: Punch): PunchAttribute[] {
  const uploadState = punch.synced_at ? 'uploaded' : 'queued';
  const source = punch.source === 'app' ? uploadState : 'regularized';
  return punch.inside_site
    ? ['inside_site', ...punch.flags, source]
    : [...punch.flags, source];
}

export function PunchRow({ date, punch, isExtra }: PunchRowProps) {
  const { t } = useTranslation('attendance');
  const { formatTimeOn } = useDayFormat();
  const time = formatTimeOn(date, punch.taken_at);

  return (
    <View style={styles.row}>
      <View accessible style={styles.details}>
        <Text weight="bold" color={isExtra ? 'muted' : 'text'}>
          {`${time} · ${t(`punch.types.${punch.type}`)}`}
        </Text>
        {listAttributes(punch).map(attribute => {
          const { icon, tone } = ATTRIBUTE_STYLES[attribute];
          return (
            <IconText
              key={attribute}
              icon={icon}
              iconColor={tone}
              color={tone}
              variant="caption"
              text={t(`punch.attributes.${attribute}`)}
            />
          );
        })}
        {isExtra && (
          <>
            <StatusBadge label={t('punch.notCounted')} tone="muted" />
            <Text variant="caption">
              {t(`punch.extraReasons.${punch.type}`)}
            </Text>
          </>
        )}
      </View>
      <PunchSelfie punch={punch} label={t('punch.selfie', { time })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
});
