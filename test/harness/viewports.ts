export const SMALL_PHONE = { width: 320, height: 568 };
