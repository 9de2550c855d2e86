import type { DaySummary } from '@muster/domain/attendance/schemas';
import type { Punch, VoidedPunch } from '@muster/domain/punches/schemas';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText } from '../../components/text/IconText';
import { Text } from '../../components/text/Text';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { spacing } from '../../themes/metrics';
import { PunchSelfie } from './PunchSelfie';
import { UncountedReason } from './UncountedReason';

const FLAG_STYLE = { icon: Flag, tone: 'waiting' } as const;

const ATTRIBUTE_STYLES = {
  inside_site: { icon: MapPin, tone: 'muted' },
  outside_site: { icon: MapPinOff, tone: 'waiting' },
  mock_location: FLAG_STYLE,
  offline: FLAG_STYLE,
  clock_skew: FLAG_STYLE,
  time_unverified: FLAG_STYLE,
  selfie_missing: FLAG_STYLE,
  old_mode: FLAG_STYLE,
  uploaded: { icon: CloudCheck, tone: 'muted' },
  queued: { icon: CloudUpload, tone: 'waiting' },
  regularized: { icon: ClipboardPen, tone: 'neutral' },
} as const;

type PunchAttribute = keyof typeof ATTRIBUTE_STYLES;

interface PunchRowProps {
  day: DaySummary;
  punch: Punch | VoidedPunch;
}

function listAttributes(punch: Punch): PunchAttribute[] {
  const uploadState = punch.synced_at ? 'uploaded' : 'queued';
  const source = punch.source === 'app' ? uploadState : 'regularized';
  return punch.inside_site
    ? ['inside_site', ...punch.flags, source]
    : [...punch.flags, source];
}

export function PunchRow({ day, punch }: PunchRowProps) {
  const { t } = useTranslation('attendance');
  const { formatTimeOn } = useDayFormat();
  const time = formatTimeOn(day.date, punch.taken_at);
  const isCounted = day.punches.includes(punch);

  function formatAttribute(attribute: PunchAttribute): string {
    return attribute === 'inside_site' && punch.site_name
      ? t('punch.insideNamedSite', { site: punch.site_name })
      : t(`punch.attributes.${attribute}`);
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.details}>
        <Text
          weight="bold"
          color={isCounted ? 'text' : 'muted'}
          isStruck={'voided_at' in punch}
        >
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
              text={formatAttribute(attribute)}
            />
          );
        })}
        {!isCounted && <UncountedReason day={day} punch={punch} />}
      </View>
      <PunchSelfie punch={punch} label={t('punch.selfie', { time })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
});
