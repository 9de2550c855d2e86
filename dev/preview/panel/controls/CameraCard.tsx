import { Card } from '../parts/Card';
import { Choice } from '../parts/Choice';
import type { ConnectedPhone } from '../usePhone';

export function CameraCard({ state, controls }: ConnectedPhone) {
  return (
    <Card title="Camera">
      <Choice
        label="Faces in view"
        value={state.faceCount}
        options={{ None: 0, One: 1, Two: 2, Three: 3 }}
        onChange={faceCount => controls.setState({ faceCount })}
      />
      <Choice
        label="Hardware"
        value={state.isCameraWorking}
        options={{ Works: true, Fails: false }}
        onChange={isCameraWorking => controls.setState({ isCameraWorking })}
      />
    </Card>
  );
}
