// The server enforces the same limits; the app checks them to answer without a request.
export const MAX_CODE_LENGTH = 40;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;
export const MAX_LINE_COUNT = 200;
export const MAX_INTEGER_DIGITS = 9;
export const MONEY_PLACES = 2;
export const QUANTITY_PLACES = 3;
export const REQUEST_TIMEOUT_MS = 15000;
