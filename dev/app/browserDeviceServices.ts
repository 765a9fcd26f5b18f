import type { DeviceServices } from '@/services/device/types';

import { browserContacts } from './standIns/contacts';
import { browserDatePicker } from './standIns/datePicker';
import { browserDocumentPicker } from './standIns/documentPicker';
import { browserFileUploader } from './standIns/fileUploader';
import { browserPhotoPicker } from './standIns/photoPicker';
import { browserPushGateway } from './standIns/pushGateway';
import { browserSharing } from './standIns/sharing';
import { browserTokenStorage } from './standIns/tokenStorage';

export const browserDeviceServices: DeviceServices = {
  contacts: browserContacts,
  datePicker: browserDatePicker,
  documentPicker: browserDocumentPicker,
  fileUploader: browserFileUploader,
  photoPicker: browserPhotoPicker,
  pushGateway: browserPushGateway,
  sharing: browserSharing,
  tokenStorage: browserTokenStorage,
};
