export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
/** Counted from the session's last refresh. */
export const SESSION_LIFETIME_DAYS = 180;
