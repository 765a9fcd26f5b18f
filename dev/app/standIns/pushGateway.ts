import type { PushGateway } from '@/services/device/pushGateway';

export const browserPushGateway: PushGateway = {};
