import { FakePushGateway } from '@/dev/app/standIns/pushGateway';

export function createFakePushGateway(): FakePushGateway {
  return new FakePushGateway();
}
