// A form slides up but is not a native modal, which iOS would draw above sheets and toasts.
export const FORM_SCREEN_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 280 };
