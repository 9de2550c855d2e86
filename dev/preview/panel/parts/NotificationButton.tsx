import type { LocalNotification } from '../../../../src/device/notifications';
import type { PhoneControls } from '../../simulator/phone-controls';

interface NotificationButtonProps {
  notification: LocalNotification;
  controls: PhoneControls;
}

export function NotificationButton({
  notification,
  controls,
}: NotificationButtonProps) {
  return (
    <button
      className="notification"
      onClick={() => controls.pressNotification(notification.id)}
    >
      <strong>{notification.title}</strong>
      <span>{notification.body}</span>
    </button>
  );
}
