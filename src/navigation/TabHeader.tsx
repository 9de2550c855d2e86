import { toLocalDate } from '@muster/domain/time/zone';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/buttons/IconButton';
import { Touchable } from '../components/buttons/Touchable';
import { Avatar } from '../components/cards/Avatar';
import { Text } from '../components/text/Text';
import { useTimeZone } from '../hooks/app/useTimeZone';
import { useToday } from '../hooks/app/useToday';
import { useProfile } from '../hooks/auth/useProfile';
import { useFormat } from '../hooks/format/useFormat';
import { useHome } from '../hooks/home/useHome';
import { usePunchState } from '../hooks/punch/usePunchState';
import { PendingUploadsPill } from '../screens/uploads/PendingUploadsPill';
import { sizes, spacing } from '../themes/metrics';
import { COMPACT_FONT_SCALE_LIMIT } from '../themes/typography';

const COMPACT_TEXT = {
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
};

export function TabHeader() {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const profile = useProfile();
  const { formatDate, formatDateTime, formatTime } = useFormat();
  const timeZone = useTimeZone();
  const today = useToday();
  const { openSinceMs } = usePunchState();
  const unreadCount = useHome().data?.unread.notifications;

  function formatPunchTime(atMs: number): string {
    const isToday = toLocalDate(atMs, timeZone) === today;
    return isToday ? formatTime(atMs) : formatDateTime(atMs);
  }

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <Touchable
        onPress={() => navigation.navigate('Profile')}
        style={styles.avatar}
      >
        <Avatar
          label={t('header.profile')}
          name={profile.full_name}
          hasRing={openSinceMs !== null}
        />
      </Touchable>
      <View style={styles.texts}>
        <Text {...COMPACT_TEXT}>{formatDate(today)}</Text>
        {openSinceMs !== null && (
          <Text variant="caption" color="muted" {...COMPACT_TEXT}>
            {t('header.inSince', { time: formatPunchTime(openSinceMs) })}
          </Text>
        )}
      </View>
      <PendingUploadsPill />
      <IconButton
        icon={Bell}
        label={t('header.notifications')}
        count={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  avatar: { justifyContent: 'center' },
  texts: { flex: 1, marginLeft: spacing.xs },
});
