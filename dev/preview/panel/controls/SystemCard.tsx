import { HOUR_MS } from '@muster/domain/time/calendar';
import { Card } from '../parts/Card';
import { Choice } from '../parts/Choice';
import type { ConnectedPhone } from '../usePhone';

export function SystemCard({ state, controls }: ConnectedPhone) {
  return (
    <Card title="Network, lock and clock">
      <Choice
        label="Network"
        value={state.network}
        options={{
          Online: 'online',
          Slow: 'slow',
          'No internet': 'no_internet',
          Offline: 'offline',
        }}
        onChange={network => controls.setState({ network })}
      />
      <Choice
        label="Unlock"
        value={state.unlock}
        options={{
          Succeeds: 'unlocked',
          Fails: 'failed',
          Cancelled: 'cancelled',
          'No lock': 'no_lock',
        }}
        onChange={unlock => controls.setState({ unlock })}
      />
      <Choice
        label="Clock"
        value={state.clockErrorMs}
        options={{ Correct: 0, '1 h slow': -HOUR_MS, '1 h fast': HOUR_MS }}
        onChange={clockErrorMs => controls.setState({ clockErrorMs })}
      />
    </Card>
  );
}
