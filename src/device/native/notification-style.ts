import { COLORS_BY_SCHEME } from '../../themes/colors';

/** A drawable in android/app/src/main/res. */
export const ANDROID_NOTIFICATION_ICON = 'ic_notification';
export const ANDROID_NOTIFICATION_COLOR = COLORS_BY_SCHEME.dark.accent;
