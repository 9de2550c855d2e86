import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import type { TrackerRecording } from '../../tracker';

export const TRACKING_NOTICE_ID = 'tracking-notice';

/** On Android the notice is the tracker's foreground service notification. */
export async function updateNotice(
  recording: TrackerRecording | null,
): Promise<void> {
  if (Platform.OS !== 'ios') {
    return;
  }
  if (!recording) {
    await notifee.cancelNotification(TRACKING_NOTICE_ID);
    return;
  }
  await notifee.displayNotification({
    id: TRACKING_NOTICE_ID,
    title: recording.notice.title,
    body: recording.notice.body,
    // iOS has no ongoing notifications, so each plan posts this again, silently.
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        list: true,
        banner: false,
        sound: false,
        badge: false,
      },
    },
  });
}
