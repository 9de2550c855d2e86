import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { getInitials } from '../../utils/initials';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface AvatarProps {
  /** Without a name, the avatar shows a silhouette. */
  name?: string | null;
  size?: 'regular' | 'large';
  hasRing?: boolean;
  /** Names the button around the avatar. Without it, the avatar is decorative. */
  label?: string;
}

export function Avatar({
  name,
  size = 'regular',
  hasRing = false,
  label,
}: AvatarProps) {
  const styles = useStyles();
  const initials = getInitials(name ?? '');
  const textVariant = size === 'large' ? 'welcome' : 'body';

  return (
    <View
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.avatar, styles[size], hasRing && styles.ring]}
    >
      {initials ? (
        <Text
          aria-hidden
          variant={textVariant}
          weight="medium"
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={User} size={styles[size].width / 2} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.avatar,
  },
  regular: { width: scaleSize(40), height: scaleSize(40) },
  large: { width: scaleSize(80), height: scaleSize(80) },
  ring: { borderWidth: 2, borderColor: colors.accent },
}));
