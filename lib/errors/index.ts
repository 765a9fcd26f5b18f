export { getErrorCode, getErrorStatus, getFieldErrorCodes, isOfflineError } from './apiError';
export { getErrorMessage } from './errorMessages';
export { reportError, type FormErrorTarget } from './reportError';
