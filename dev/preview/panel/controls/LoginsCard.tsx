import { DEMO_LOGINS } from '../../../demo/logins';
import { Card } from '../parts/Card';
import { CopyButton } from '../parts/CopyButton';

export function LoginsCard() {
  return (
    <Card title="Test logins">
      {Object.values(DEMO_LOGINS).map(({ email, description }) => (
        <div key={email} className="row">
          <div>
            <strong>{email}</strong>
            <p className="muted">{description}</p>
          </div>
          <CopyButton text={email} />
        </div>
      ))}
    </Card>
  );
}
