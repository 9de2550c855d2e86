import { useRef, useState } from 'react';
import { AppCard } from './controls/AppCard';
import { CameraCard } from './controls/CameraCard';
import { LoginsCard } from './controls/LoginsCard';
import { MailCard } from './controls/MailCard';
import { NotificationsCard } from './controls/NotificationsCard';
import { PermissionsCard } from './controls/PermissionsCard';
import { PositionCard } from './controls/PositionCard';
import { SystemCard } from './controls/SystemCard';
import { TrackingCard } from './controls/TrackingCard';
import { Desk } from './desk/Desk';
import { Tabs } from './parts/Tabs';
import { PhoneFrame } from './PhoneFrame';
import { usePhone } from './usePhone';

const TAB_NAMES = ['Phone', 'Approver’s desk'] as const;

export function Preview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const phone = usePhone(frameRef);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('Phone');

  return (
    <div className="preview">
      <PhoneFrame frameRef={frameRef} phone={phone} />
      <main className="panel">
        <header className="panel-header">
          <h1>
            Muster <span className="muted">preview</span>
          </h1>
          <Tabs
            label="Panel"
            names={TAB_NAMES}
            selectedName={tabName}
            onSelect={setTabName}
          />
        </header>
        <div className="panel-body">
          {tabName === 'Phone' ? (
            <div className="card-grid">
              <LoginsCard />
              <MailCard />
              {phone && (
                <>
                  <div className="stack">
                    <CameraCard {...phone} />
                    <PositionCard {...phone} />
                    <TrackingCard {...phone} />
                    <NotificationsCard {...phone} />
                  </div>
                  <div className="stack">
                    <SystemCard {...phone} />
                    <AppCard {...phone} />
                    <PermissionsCard {...phone} />
                  </div>
                </>
              )}
            </div>
          ) : (
            <Desk />
          )}
        </div>
      </main>
    </div>
  );
}
