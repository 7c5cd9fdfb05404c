import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {TouchGuardDurationContext} from '../../src/components/common/TouchGuard';
import {TOUCH_GUARD_DURATION_MS} from '../../src/styles/metrics';
import {installAccessibilityEvents} from './accessibilityEvents';
import {createBrowserPlatform} from './adapters/browserPlatform';
import {PhoneFrame} from './PhoneFrame';
import {readPreviewSetting} from './previewSettings';
import './preview.css';

const MAX_PHONE_WIDTH = 640;

installAccessibilityEvents();

const platform = createBrowserPlatform();
const isWideWindow = window.innerWidth > MAX_PHONE_WIDTH;
const touchGuardDurationMs = Number(
  readPreviewSetting('touchGuardDurationMs') ?? TOUCH_GUARD_DURATION_MS,
);

function Preview() {
  return isWideWindow ? (
    <PhoneFrame />
  ) : (
    <TouchGuardDurationContext value={touchGuardDurationMs}>
      <App platform={platform} />
    </TouchGuardDurationContext>
  );
}

// On a phone the fonts are installed before the first layout.
await Promise.all([...document.fonts].map(font => font.load()));

AppRegistry.registerComponent('Preview', () => Preview);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
