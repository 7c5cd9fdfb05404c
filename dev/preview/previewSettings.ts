/** The simulated device state. The panel beside the phone and the tests change it. */
export interface PreviewSettings {
  serverUrl: string;
  /** Read at launch. */
  touchGuardDurationMs: `${number}`;
  camera: 'granted' | 'denied' | 'unavailable';
  biometrics: 'not_enrolled' | 'passing' | 'failing' | 'waiting';
}

export type PreviewSettingName = keyof PreviewSettings;

export function getSettingStorageKey(name: PreviewSettingName): string {
  return `preview.${name}`;
}

export function readPreviewSetting<Name extends PreviewSettingName>(
  name: Name,
): PreviewSettings[Name] | null {
  const value = localStorage.getItem(getSettingStorageKey(name));
  return value as PreviewSettings[Name] | null;
}
