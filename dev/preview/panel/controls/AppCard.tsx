import { clear as clearFiles } from 'idb-keyval';
import type { PhoneState } from '../../simulator/phone-state';
import { Card } from '../parts/Card';
import { Choice } from '../parts/Choice';
import type { ConnectedPhone } from '../usePhone';

export function AppCard({ state, controls }: ConnectedPhone) {
  async function erasePhone() {
    await clearFiles();
    localStorage.clear();
    controls.restartApp();
  }

  function setAppState(appState: PhoneState['lifecycle'] | 'closed') {
    const isAppClosed = appState === 'closed';
    controls.setState({
      isAppClosed,
      lifecycle: isAppClosed ? 'background' : appState,
    });
  }

  return (
    <Card title="App">
      <Choice
        label="State"
        value={state.isAppClosed ? 'closed' : state.lifecycle}
        options={{
          Foreground: 'active',
          Background: 'background',
          Closed: 'closed',
        }}
        onChange={setAppState}
      />
      <div className="actions">
        <button onClick={controls.restartApp}>Restart app</button>
        <button onClick={controls.rebootPhone}>Reboot phone</button>
        <button onClick={controls.runPeriodicTask}>Run periodic task</button>
        <button className="danger" onClick={erasePhone}>
          Erase phone
        </button>
      </div>
    </Card>
  );
}
