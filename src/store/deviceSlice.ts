import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Appearance} from '../domain/settings/preferences';
import type {BiometryType} from '../platform/credentials';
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
  return async (dispatch, _getState, {deviceStorage}) => {
    dispatch(deviceChanged({appearance}));
    await Promise.allSettled([deviceStorage.appearance.write(appearance)]);
  };
}

export function detectBiometryType(): AppThunk {
  return async (dispatch, _getState, {platform}) => {
    const biometryType = await platform.credentialStore
      .getBiometryType()
      .catch(() => null);
    dispatch(deviceChanged({biometryType}));
  };
}
