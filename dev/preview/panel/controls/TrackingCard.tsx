import { useSiteNames } from '../desk/useSiteNames';
import { Card } from '../parts/Card';
import { Choice } from '../parts/Choice';
import { Slider } from '../parts/Slider';
import type { ConnectedPhone } from '../usePhone';

export function TrackingCard({ state, controls }: ConnectedPhone) {
  const { recording, geofences } = state.trackerPlan;
  const siteNames = useSiteNames();
  const hasGeofence = geofences.length > 0;

  return (
    <Card title="Tracking and battery">
      <Choice
        label="Movement"
        value={state.isWalking}
        options={{ 'Stand still': false, 'Walk a route': true }}
        onChange={isWalking => controls.setState({ isWalking })}
      />
      <Slider
        label="Battery"
        value={state.batteryPercent}
        max={100}
        unit="%"
        onChange={batteryPercent => controls.setState({ batteryPercent })}
      />
      <Choice
        label="Battery use"
        value={state.isBatteryRestricted}
        options={{ Unrestricted: false, Restricted: true }}
        onChange={isBatteryRestricted =>
          controls.setState({ isBatteryRestricted })
        }
      />
      <div className="row">
        <p className="muted">
          {recording
            ? `Recording every ${recording.intervalMinutes} min`
            : 'Not recording'}
          {hasGeofence ? ' · geofence set' : ' · no geofence'}
        </p>
      </div>
      <div className="actions">
        {geofences.map(({ id }) => (
          <button key={id} onClick={() => controls.enterGeofence(id)}>
            Arrive at {siteNames[id]}
          </button>
        ))}
      </div>
    </Card>
  );
}
