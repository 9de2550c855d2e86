import { toLocalTime } from '@muster/domain/time/zone';
import { useEffect, useState } from 'react';
import { DEMO_TIME_ZONE } from '../../demo/logins';
import type { ConnectedPhone } from './usePhone';

export function PhoneStatusBar({ state }: ConnectedPhone) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="phone-status-bar">
      <span>
        {toLocalTime(
          now + state.timeOffsetMs + state.clockErrorMs,
          DEMO_TIME_ZONE,
        )}
      </span>
      <span>
        {state.network === 'offline' ? 'Offline' : 'Wi-Fi'} ·{' '}
        {state.batteryPercent}%
      </span>
    </div>
  );
}
