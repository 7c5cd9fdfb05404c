import type {BiometryType} from '../../platform/credentials';
import type {IconName} from '../common/Icon';

export const BIOMETRY_ICONS: Record<BiometryType, IconName> = {
  face_id: 'face-recognition',
  face: 'face-recognition',
  touch_id: 'fingerprint',
  fingerprint: 'fingerprint',
  other: 'fingerprint',
};
