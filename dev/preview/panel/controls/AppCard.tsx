import { clear as clearFiles } from 'idb-keyval';
import { Card } from '../parts/Card';
import { Choice } from '../parts/Choice';
import type { ConnectedPhone } from '../usePhone';

export function AppCard({ state, controls }: ConnectedPhone) {
  async function erasePhone() {
    await clearFiles();
    localStorage.clear();
    controls.restartApp();
  }

  return (
    <Card title="App">
      <Choice
        label="State"
        value={state.lifecycle}
        options={{ Foreground: 'active', Background: 'background' }}
        onChange={lifecycle => controls.setState({ lifecycle })}
      />
      <div className="actions">
        <button onClick={controls.restartApp}>Restart app</button>
        <button className="danger" onClick={erasePhone}>
          Erase phone
        </button>
      </div>
    </Card>
  );
}
