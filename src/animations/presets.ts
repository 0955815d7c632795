// Reanimated skips each of these when the system's Reduce Motion setting is on.
export const PRESS_SPRING = { damping: 20, stiffness: 220, mass: 0.9 };
export const SHEET_SPRING = { damping: 15, stiffness: 150, mass: 1, overshootClamping: true };
export const TROPHY_SPRING = { damping: 8, stiffness: 200, mass: 0.8 };

export const PRESS_SCALE = 0.95;
export const ENTER = { distance: 12, durationMs: 160, staggerMs: 60 };
export const BOUNCE_SCALE = 1.05;
export const SHAKE = { distance: 10, durationMs: 280 };
export const COUNT_UP_MS = 900;
