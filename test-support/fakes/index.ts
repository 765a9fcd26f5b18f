import type { DeviceServices } from '@/services/device/types';

import { createFakeContacts } from './contacts';
import { createFakeDatePicker } from './datePicker';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakeFileUploader } from './fileUploader';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePushGateway } from './pushGateway';
import { createFakeSharing } from './sharing';
import { createFakeTokenStorage } from './tokenStorage';

export function createFakeDeviceServices(): DeviceServices {
  return {
    contacts: createFakeContacts(),
    datePicker: createFakeDatePicker(),
    documentPicker: createFakeDocumentPicker(),
    fileUploader: createFakeFileUploader(),
    photoPicker: createFakePhotoPicker(),
    pushGateway: createFakePushGateway(),
    sharing: createFakeSharing(),
    tokenStorage: createFakeTokenStorage(),
  };
}
