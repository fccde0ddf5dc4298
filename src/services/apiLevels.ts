/** Brought on-device and continuous recognition, and the notification permission. */
export const ANDROID_13 = 33;
