import { Card } from '../parts/Card';
import { Choice } from '../parts/Choice';
import type { ConnectedPhone } from '../usePhone';

const STATUSES = {
  Allowed: 'granted',
  Ask: 'denied',
  Blocked: 'blocked',
} as const;

const PERMISSIONS = [
  { name: 'camera', label: 'Camera', options: STATUSES },
  {
    name: 'location',
    label: 'Location',
    options: { Approximate: 'approximate', ...STATUSES },
  },
  { name: 'backgroundLocation', label: 'Location always', options: STATUSES },
  { name: 'notifications', label: 'Notifications', options: STATUSES },
  {
    name: 'exactAlarms',
    label: 'Exact alarms',
    options: { Allowed: 'granted', Ask: 'denied' },
  },
] as const;

export function PermissionsCard({ state, controls }: ConnectedPhone) {
  return (
    <Card title="Permissions">
      {PERMISSIONS.map(({ name, label, options }) => (
        <Choice
          key={name}
          label={label}
          value={state.permissions[name]}
          options={options}
          onChange={status => controls.setPermission(name, status)}
        />
      ))}
      <Choice
        label="When asked"
        value={state.promptAnswer}
        options={{ Allow: 'granted', Deny: 'denied', Block: 'blocked' }}
        onChange={promptAnswer => controls.setState({ promptAnswer })}
      />
    </Card>
  );
}
