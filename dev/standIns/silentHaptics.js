export const silentHaptics = {
  playLift() {},
  playDrop() {},
  playSuccess() {},
  playError() {},
};
