import type {
  Position,
  PositionFailure,
  PositionFix,
  PositionObserver,
} from '../../src/device/position';
import type {
  Tracker,
  TrackerEvent,
  TrackerHealth,
  TrackerListener,
  TrackerPlan,
} from '../../src/device/tracker';

export class FakePosition implements Position {
  result: PositionFix | PositionFailure = {
    lat: 12.9716,
    lng: 77.5946,
    accuracyMeters: 8,
    isMocked: false,
  };

  watchPosition(observer: PositionObserver) {
    const timer = setTimeout(() =>
      typeof this.result === 'string'
        ? observer.onFailure(this.result)
        : observer.onFix(this.result),
    );
    return () => clearTimeout(timer);
  }
}

export class FakeTracker implements Tracker {
  plan: TrackerPlan = { recording: null, geofences: [] };
  health: TrackerHealth = {
    isLocationServiceOn: true,
    isBatteryRestricted: false,
  };
  hasOpenedBatterySettings = false;
  private readonly listeners = new Set<TrackerListener>();

  async applyPlan(plan: TrackerPlan) {
    this.plan = plan;
  }

  subscribe(listener: TrackerListener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async getHealth() {
    return this.health;
  }

  async openBatterySettings() {
    this.hasOpenedBatterySettings = true;
  }

  /** Resolves once every listener has handled `event`. */
  async emitEvent(event: TrackerEvent): Promise<void> {
    await Promise.all([...this.listeners].map(listener => listener(event)));
  }
}
