const platformDetails = {
  ios: { name: 'iOS', icon: 'apple' },
  android: { name: 'Android', icon: 'android' },
};

export function getDeviceName({ model }) {
  return model ?? 'Unknown device';
}

export function getDeviceIcon({ platform }) {
  return platformDetails[platform]?.icon ?? 'tablet-cellphone';
}

/** Returns "Android · Version 1.2.0", without the parts that the device did not report. */
export function describeSoftware({ platform, appVersion }) {
  const parts = [platformDetails[platform]?.name, appVersion && `Version ${appVersion}`];
  return parts.filter(Boolean).join(' · ');
}
