export const CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_PHONE_NUMBER_LENGTH = 32;
export const MAX_HOME_REGION_LENGTH = 80;
