import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {createBrowserPlatform} from './adapters/browserPlatform';
import {PhoneFrame} from './PhoneFrame';
import './preview.css';

const MAX_PHONE_WIDTH = 640;

const platform = createBrowserPlatform();
const isWideWindow = window.innerWidth > MAX_PHONE_WIDTH;

function Preview() {
  return isWideWindow ? <PhoneFrame /> : <App platform={platform} />;
}

// On a phone the fonts are installed before the first layout.
await Promise.all([...document.fonts].map(font => font.load()));

AppRegistry.registerComponent('Preview', () => Preview);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
