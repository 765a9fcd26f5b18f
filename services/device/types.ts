import type { Contacts } from './contacts';
import type { DatePicker } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileUploader } from './fileUploader';
import type { PhotoPicker } from './photoPicker';
import type { PushGateway } from './pushGateway';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app needs from the phone. An entry point supplies the implementations. */
export type DeviceServices = {
  contacts: Contacts;
  datePicker: DatePicker;
  documentPicker: DocumentPicker;
  fileUploader: FileUploader;
  photoPicker: PhotoPicker;
  pushGateway: PushGateway;
  sharing: Sharing;
  tokenStorage: TokenStorage;
};
