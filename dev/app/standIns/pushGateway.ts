import type {
  PushGateway,
  PushLink,
  PushMessage,
  PushPermission,
} from '@/services/device/pushGateway';

/** Records its calls instead of showing notifications. */
export class FakePushGateway implements PushGateway {
  permission: PushPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptAnswer: PushPermission = 'granted';
  registeredUserId: string | null = null;
  /** The messages sent since the last `register` or `cancelAll`. */
  messages: PushMessage[] = [];
  systemSettingsOpenCount = 0;
  private readonly tapListeners = new Set<(link: PushLink) => void>();

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  async register(token: string): Promise<void> {
    this.registeredUserId = token;
    this.messages = [];
  }

  async send(userId: string, message: PushMessage): Promise<void> {
    if (userId === this.registeredUserId) {
      this.messages.push(message);
    }
  }

  async cancelAll(): Promise<void> {
    this.registeredUserId = null;
    this.messages = [];
  }

  addTapListener(listener: (link: PushLink) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  tapMessage(index: number): void {
    const { link } = this.messages[index];
    if (link) {
      this.tapListeners.forEach((listener) => listener(link));
    }
  }
}

declare global {
  interface Window {
    /** Lets browser tests and the console inspect the schedule. */
    fakePushGateway: FakePushGateway;
  }
}

export const browserPushGateway = new FakePushGateway();
window.fakePushGateway = browserPushGateway;
