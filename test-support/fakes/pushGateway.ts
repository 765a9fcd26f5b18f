import type { PushGateway } from '@/services/device/pushGateway';

export function createFakePushGateway(): PushGateway {
  return {};
}
