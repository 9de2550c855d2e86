import { DEPOT, HEAD_OFFICE, HEAD_OFFICE_ENTRANCE } from '../../../demo/sites';
import { Card } from '../parts/Card';
import { Choice } from '../parts/Choice';
import { Slider } from '../parts/Slider';
import type { ConnectedPhone } from '../usePhone';

const LOCATIONS = {
  'Head Office': HEAD_OFFICE_ENTRANCE,
  Depot: { lat: DEPOT.lat, lng: DEPOT.lng },
  '2 km away': { lat: HEAD_OFFICE.lat + 0.018, lng: HEAD_OFFICE.lng },
};

export function PositionCard({ state, controls }: ConnectedPhone) {
  const { position } = state;
  const selectedLocation = Object.values(LOCATIONS).find(
    ({ lat, lng }) => lat === position.lat && lng === position.lng,
  );

  return (
    <Card title="Position">
      <Choice
        label="Location"
        value={selectedLocation}
        options={LOCATIONS}
        onChange={location => controls.setPosition({ ...location })}
      />
      <Slider
        label="Accuracy"
        value={position.accuracyMeters}
        max={300}
        unit=" m"
        onChange={accuracyMeters => controls.setPosition({ accuracyMeters })}
      />
      <Choice
        label="GPS"
        value={state.gps}
        options={{
          On: 'on',
          Searching: 'searching',
          'No signal': 'unavailable',
          Off: 'services_disabled',
        }}
        onChange={gps => controls.setState({ gps })}
      />
      <Choice
        label="Source"
        value={position.isMocked}
        options={{ Real: false, Mocked: true }}
        onChange={isMocked => controls.setPosition({ isMocked })}
      />
      <p className="muted">
        {position.lat.toFixed(5)}, {position.lng.toFixed(5)}
      </p>
    </Card>
  );
}
