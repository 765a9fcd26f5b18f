import { nativeContacts } from './contacts';
import { nativeDatePicker } from './datePicker';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFileUploader } from './fileUploader';
import { nativePhotoPicker } from './photoPicker';
import { nativePushGateway } from './pushGateway';
import { nativeSharing } from './sharing';
import { nativeTokenStorage } from './tokenStorage';
import type { DeviceServices } from './types';

export const nativeDeviceServices: DeviceServices = {
  contacts: nativeContacts,
  datePicker: nativeDatePicker,
  documentPicker: nativeDocumentPicker,
  fileUploader: nativeFileUploader,
  photoPicker: nativePhotoPicker,
  pushGateway: nativePushGateway,
  sharing: nativeSharing,
  tokenStorage: nativeTokenStorage,
};
