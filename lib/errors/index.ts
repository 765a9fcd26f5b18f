export { getErrorCode, getErrorStatus, getFieldErrorCodes, isOfflineError } from './apiError';
export { getErrorMessage, getFieldErrorMessages } from './errorMessages';
export { reportError, type FormErrorTarget } from './reportError';
