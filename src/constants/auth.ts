export const PIN_LENGTH = 6;

export const MAX_PIN_ATTEMPTS = 5;

export const RESEND_DELAY_SECONDS = 30;
