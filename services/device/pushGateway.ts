export type PushGateway = Record<string, never>;

export const nativePushGateway: PushGateway = {};
