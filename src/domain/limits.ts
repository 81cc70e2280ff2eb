export const MAX_AMOUNT_MINOR = 999_999_999_999;
export const MAX_ODOMETER = 9_999_999;
export const MIN_VEHICLE_YEAR = 1950;

export const MAX_VEHICLE_NAME_LENGTH = 40;
export const MAX_MAKE_AND_MODEL_LENGTH = 60;
export const MAX_PLATE_LENGTH = 20;

export const MAX_ITEM_NAME_LENGTH = 40;
export const MAX_INTERVAL_DAYS = 36_500;

export const MAX_VENDOR_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_PART_NAME_LENGTH = 120;
export const MAX_PART_QUANTITY = 9999;
export const MAX_PART_COUNT = 100;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_PIXELS_PER_SIDE = 2560;
