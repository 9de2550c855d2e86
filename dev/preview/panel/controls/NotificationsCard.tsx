import { formatInstant } from '../format';
import { Card } from '../parts/Card';
import { NotificationButton } from '../parts/NotificationButton';
import type { ConnectedPhone } from '../usePhone';

export function NotificationsCard({ state, controls }: ConnectedPhone) {
  const { notifications, scheduledNotifications, trackerPlan } = state;
  const notice = trackerPlan.recording?.notice;

  return (
    <Card title="Notifications">
      {notice && (
        <div className="notification">
          <strong>{notice.title}</strong>
          <span>{notice.body}</span>
        </div>
      )}
      {notifications.map(notification => (
        <NotificationButton
          key={notification.id}
          notification={notification}
          controls={controls}
        />
      ))}
      {!notice && notifications.length === 0 && (
        <p className="muted">None on the phone.</p>
      )}
      {scheduledNotifications.length > 0 && (
        <details>
          <summary>{scheduledNotifications.length} scheduled</summary>
          {scheduledNotifications.map(({ id, title, triggerAt }) => (
            <p key={id} className="muted">
              {formatInstant(triggerAt)} · {title}
            </p>
          ))}
        </details>
      )}
      <div className="actions">
        <button onClick={controls.sendTestMessage}>Push a test message</button>
        <button onClick={controls.sendSiteArrival}>Push a site arrival</button>
      </div>
    </Card>
  );
}
