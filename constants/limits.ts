export const MAX_PRODUCTION_NAME_LENGTH = 80;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_WAREHOUSE_NAME_LENGTH = 40;
export const MAX_CONTACT_PHONE_LENGTH = 40;
export const MAX_ADDRESS_LENGTH = 200;
/** Applies to actors and decors. */
export const MAX_TAG_NAME_LENGTH = 80;
export const MAX_PROP_NAME_LENGTH = 80;
export const MAX_LOCATION_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const INVITE_CODE_LENGTH = 8;

export const MAX_BATCH_PHOTO_COUNT = 30;
export const MAX_BULK_PROP_COUNT = 5000;

export const REQUEST_TIMEOUT_MS = 15_000;
export const POLL_INTERVAL_MS = 3000;
export const MAX_CONCURRENT_UPLOAD_COUNT = 4;
export const UPLOAD_STALL_TIMEOUT_MS = 30_000;
export const MAX_ATTEMPT_COUNT = 5;
