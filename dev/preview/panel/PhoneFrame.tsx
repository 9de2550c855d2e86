import type { Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import { PermissionsCard } from './controls/PermissionsCard';
import { TrackingCard } from './controls/TrackingCard';
import { NotificationButton } from './parts/NotificationButton';
import { PhoneStatusBar } from './PhoneStatusBar';
import type { ConnectedPhone } from './usePhone';

/** The 844 px screen, its bezel and the page's margins. */
const FULL_SIZE_HEIGHT = 900;

interface PhoneFrameProps {
  frameRef: Ref<HTMLIFrameElement>;
  phone: ConnectedPhone | null;
}

function SystemOverlays(phone: ConnectedPhone) {
  const { state, controls } = phone;
  return (
    <>
      {state.lifecycle === 'background' && (
        <div className="phone-overlay">
          <p className="muted">
            Muster is {state.isAppClosed ? 'closed' : 'in the background'}.
          </p>
          <button
            className="primary"
            onClick={() =>
              controls.setState({ lifecycle: 'active', isAppClosed: false })
            }
          >
            Open Muster
          </button>
        </div>
      )}
      {state.openedSettings && (
        <div className="phone-overlay">
          {state.openedSettings === 'app' ? (
            <PermissionsCard {...phone} />
          ) : (
            <TrackingCard {...phone} />
          )}
          <button className="primary" onClick={controls.closeSettings}>
            Back to Muster
          </button>
        </div>
      )}
      <PhoneStatusBar {...phone} />
      {state.notifications.toReversed().map(notification => (
        <div
          key={notification.id + notification.title}
          className="phone-banner"
        >
          <NotificationButton notification={notification} controls={controls} />
        </div>
      ))}
    </>
  );
}

export function PhoneFrame({ frameRef, phone }: PhoneFrameProps) {
  const scale = Math.min(1, useWindowDimensions().height / FULL_SIZE_HEIGHT);

  return (
    <aside
      className="phone"
      aria-label="Phone"
      style={{ transform: `scale(${scale})` }}
    >
      <iframe ref={frameRef} title="Muster" src="/app.html" />
      {phone && <SystemOverlays {...phone} />}
      <div className="phone-camera" />
      <div className="phone-home-bar" />
    </aside>
  );
}
