import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Appearance} from '../domain/settings/preferences';
import type {BiometryType} from '../platform/credentials';
import {logRejections, reportError} from '../services/errorReporting';
import type {AppThunk} from './rootReducer';

interface DeviceState {
  /** Null until the first connectivity check has finished. */
  isOnline: boolean | null;
  appearance: Appearance;
  biometryType: BiometryType | null;
}

const initialState: DeviceState = {
  isOnline: null,
  appearance: 'system',
  biometryType: null,
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, {payload}: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const deviceReducer = deviceSlice.reducer;
export const {deviceChanged} = deviceSlice.actions;

/** Never rejects: if storage fails, `appearance` applies until the next launch. */
export function setAppearance(appearance: Appearance): AppThunk {
  return async (dispatch, _getState, {deviceStorage, logger}) => {
    dispatch(deviceChanged({appearance}));
    await logRejections(logger, 'setAppearance', [
      deviceStorage.appearance.write(appearance),
    ]);
  };
}

export function detectBiometryType(): AppThunk {
  return async (dispatch, _getState, {platform, logger}) => {
    const biometryType = await platform.credentialStore
      .getBiometryType()
      .catch((error: unknown) => {
        reportError(logger, 'getBiometryType', error);
        return null;
      });
    dispatch(deviceChanged({biometryType}));
  };
}
