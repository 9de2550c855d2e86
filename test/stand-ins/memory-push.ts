import type { PushMessage, PushService } from '../../src/device/push-service';
import { createEmitter } from '../../src/services/events/emitter';

/** Keeps messages in memory, and can refuse a registration or delay delivery. */
export class MemoryPush implements PushService {
  readonly token = crypto.randomUUID();
  readonly deliveredMessages: PushMessage[] = [];
  isRegistered = false;
  refusesRegistration = false;
  private readonly messages = createEmitter<PushMessage>();
  private delay = Promise.resolve();

  onMessage = this.messages.subscribe;

  async registerDevice() {
    await this.delay;
    if (this.refusesRegistration) {
      throw new Error('The push service refused the registration.');
    }
    this.isRegistered = true;
    return this.token;
  }

  async unregister() {
    this.isRegistered = false;
  }

  /** A message to an unregistered device is dropped. */
  async sendMessage(message: PushMessage): Promise<void> {
    await this.delay;
    if (this.isRegistered) {
      this.deliveredMessages.push(message);
      this.messages.emit(message);
    }
  }

  /** Delays registrations and messages until the returned function is called. */
  startDelay(): () => void {
    let endDelay: () => void;
    this.delay = new Promise(resolve => {
      endDelay = resolve;
    });
    return () => endDelay();
  }
}
