import type {
  AppLifecycle,
  LifecycleState,
} from '../../src/device/app-lifecycle';
import type { Background, PeriodicTask } from '../../src/device/background';
import type { Network } from '../../src/device/network';
import type {
  PermissionName,
  PermissionStatus,
  Permissions,
} from '../../src/device/permissions';
import type { System } from '../../src/device/system';
import type { Unlock, UnlockResult } from '../../src/device/unlock';
import { createEmitter } from '../../src/services/events/emitter';

export class FakeLifecycle implements AppLifecycle {
  private state: LifecycleState = 'active';
  private readonly changes = createEmitter<LifecycleState>();

  subscribe = this.changes.subscribe;

  getState() {
    return this.state;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.changes.emit(state);
  }

  /** Like Android, reports `background` while a system prompt is open. */
  async showSystemPrompt(): Promise<void> {
    this.setState('background');
    await Promise.resolve();
    this.setState('active');
  }
}

export class FakeBackground implements Background {
  runningTaskCount = 0;
  private readonly periodicTasks = new Set<PeriodicTask>();

  keepRunningUntil(work: Promise<void>) {
    this.runningTaskCount += 1;
    return work.finally(() => {
      this.runningTaskCount -= 1;
    });
  }

  onPeriodicTask(task: PeriodicTask) {
    this.periodicTasks.add(task);
    return () => this.periodicTasks.delete(task);
  }

  /** Resolves at the moment from which the system could suspend the app. */
  async runPeriodicTask(): Promise<void> {
    await Promise.all([...this.periodicTasks].map(task => task()));
  }
}

/** Reports a state only; `FaultProxy` makes requests fail. */
export class FakeNetwork implements Network {
  private isConnected = true;
  private readonly changes = createEmitter<boolean>();

  subscribe = this.changes.subscribe;

  isOnline() {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.changes.emit(isOnline);
  }
}

export class FakePermissions implements Permissions {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    exactAlarms: 'granted',
  };
  promptResult: PermissionStatus = 'granted';
  hasOpenedSettings = false;

  constructor(private readonly lifecycle: FakeLifecycle) {}

  async checkPermission(name: PermissionName) {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName) {
    if (this.statuses[name] === 'denied') {
      await this.lifecycle.showSystemPrompt();
      this.statuses[name] = this.promptResult;
    }
    return this.statuses[name];
  }

  async openSettings() {
    this.hasOpenedSettings = true;
  }
}

export class FakeUnlock implements Unlock {
  hasScreenLock = true;
  result: UnlockResult = 'unlocked';
  promptCount = 0;

  constructor(private readonly lifecycle: FakeLifecycle) {}

  async isAvailable() {
    return this.hasScreenLock;
  }

  async requestUnlock() {
    this.promptCount += 1;
    await this.lifecycle.showSystemPrompt();
    return this.result;
  }
}

export class FakeSystem implements System {
  platform: System['platform'] = 'android';
  appVersion = '1.0.0';
  modelName = 'Test phone';
  languageTags = ['en-IN'];
  decimalSeparator = '.';
  batteryPercent: number | null = 80;
  isSplashVisible = true;
  isScreenReaderEnabled = false;
  colorScheme = 'system';
  readonly openedUrls: string[] = [];

  getLanguageTags() {
    return this.languageTags;
  }

  getDecimalSeparator() {
    return this.decimalSeparator;
  }

  async getBatteryPercent() {
    return this.batteryPercent;
  }

  watchScreenReader(listener: (isEnabled: boolean) => void) {
    listener(this.isScreenReaderEnabled);
    return () => {};
  }

  setColorScheme(colorScheme: string) {
    this.colorScheme = colorScheme;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async hideSplashScreen() {
    this.isSplashVisible = false;
  }
}
