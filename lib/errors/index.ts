export {
  getErrorCode,
  getErrorStatus,
  getFieldErrorCodes,
  isOfflineError,
  isTemporaryError,
} from './apiError';
export { getErrorMessage, getFieldErrorMessages } from './errorMessages';
export { reportError, type FormErrorTarget } from './reportError';
