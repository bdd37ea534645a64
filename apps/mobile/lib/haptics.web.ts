// The web console does not vibrate.
export const haptics = { tap() {}, shift() {} };
