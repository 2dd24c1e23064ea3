export const PUBLIC_PHOTO_PURPOSES = ['listing', 'profile'];
export const PHOTO_PURPOSES = [...PUBLIC_PHOTO_PURPOSES, 'item', 'message', 'handover', 'claim'];
export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const PHOTO_TOO_LARGE_MESSAGE = `That photo is over ${MAX_PHOTO_MEGABYTES} MB. Choose a smaller one.`;
