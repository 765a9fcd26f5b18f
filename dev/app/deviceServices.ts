export { nativeDeviceServices as deviceServices } from '@/services/device/native';
