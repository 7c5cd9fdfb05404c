import {
  getSettingStorageKey,
  readPreviewSetting,
  type PreviewSettingName,
  type PreviewSettings,
} from './previewSettings';

/**
 * Loads this same page in a phone-sized iframe, so that the app's window
 * dimensions, sheets and toasts are those of a phone.
 */
export function PhoneFrame() {
  return (
    <div className="phone-frame">
      <div className="phone-bezel">
        {/* Browsers do not nest a page in itself unless the URL differs. */}
        <iframe title="Ledgerline" src="/?framed" />
      </div>
      <aside>
        <h1>Simulated phone</h1>
        <SettingSelect
          name="camera"
          label="Camera"
          optionLabels={{
            granted: 'Allowed',
            denied: 'Permission denied',
            unavailable: 'No camera',
          }}
        />
        <SettingSelect
          name="biometrics"
          label="Face ID"
          optionLabels={{
            not_enrolled: 'Not enrolled',
            passing: 'Enrolled, passes',
            failing: 'Enrolled, fails',
            waiting: 'Prompt stays open',
          }}
        />
        <p>Reload the page to restart the app.</p>
      </aside>
    </div>
  );
}

interface SettingSelectProps<Name extends PreviewSettingName> {
  name: Name;
  label: string;
  /** The first option describes the behaviour while the setting is unset. */
  optionLabels: Record<PreviewSettings[Name], string>;
}

function SettingSelect<Name extends PreviewSettingName>({
  name,
  label,
  optionLabels,
}: SettingSelectProps<Name>) {
  return (
    <label>
      {label}
      <select
        defaultValue={readPreviewSetting(name) ?? undefined}
        onChange={event =>
          localStorage.setItem(getSettingStorageKey(name), event.target.value)
        }>
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
