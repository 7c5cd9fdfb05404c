import {createAction, createSlice, isAnyOf} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {DeletedAccount} from '../../domain/auth/deletedAccount';
import type {SessionEndReason, SessionStatus} from '../../domain/auth/session';
import type {FormDefaults} from '../../domain/transactionForm/formFields';
import type {User} from '../../types/api.generated';
import {profileApi} from '../settings/profileApi';

/** Tokens are not Redux state: see `ApiSession`. */
interface SessionState {
  status: SessionStatus;
  user: User | null;
  isRemembered: boolean;
  isBiometricEnabled: boolean;
  /** Null after a sign-out that the user chose. */
  endReason: SessionEndReason | null;
  /** Set while a signed-out device holds the data of an erased user. */
  deletedAccount: DeletedAccount | null;
  formDefaults: FormDefaults;
}

export interface SessionProperties {
  user: User;
  isRemembered: boolean;
  isBiometricEnabled: boolean;
}

const initialState: SessionState = {
  status: 'starting',
  user: null,
  isRemembered: false,
  isBiometricEnabled: false,
  endReason: null,
  deletedAccount: null,
  formDefaults: {type: null, paymentMethodIds: {}},
};

export const userReceived = createAction<User>('session/userReceived');

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    lockedSessionFound: (
      _state,
      {payload}: PayloadAction<SessionProperties>,
    ): SessionState => ({
      ...initialState,
      ...payload,
      status: 'locked',
    }),
    sessionOpened: (
      _state,
      {
        payload,
      }: PayloadAction<SessionProperties & {formDefaults: FormDefaults | null}>,
    ): SessionState => ({
      ...initialState,
      ...payload,
      formDefaults: payload.formDefaults ?? initialState.formDefaults,
      status: 'signed_in',
    }),
    sessionEnded: (
      _state,
      {payload}: PayloadAction<SessionEndReason | null>,
    ): SessionState => ({
      ...initialState,
      status: 'signed_out',
      endReason: payload,
    }),
    /** Explains a revocation whose deletion request came from another device or got no response. */
    deletionRequestConfirmed(state) {
      if (state.endReason === 'revoked') {
        state.endReason = 'deletion_requested';
      }
    },
    deletedAccountFound(state, {payload}: PayloadAction<DeletedAccount>) {
      state.deletedAccount = payload;
    },
    relockTimeoutElapsed(state) {
      if (
        state.status === 'signed_in' &&
        state.isRemembered &&
        state.isBiometricEnabled
      ) {
        state.status = 'relocked';
      }
    },
    sessionUnlocked(state) {
      if (state.status === 'relocked') {
        state.status = 'signed_in';
      }
    },
    sessionRemembered(state, {payload}: PayloadAction<SessionProperties>) {
      state.isRemembered = payload.isRemembered;
      state.isBiometricEnabled = payload.isBiometricEnabled;
    },
    biometricSettingChanged(state, {payload}: PayloadAction<boolean>) {
      state.isBiometricEnabled = payload;
    },
    formDefaultsChanged(state, {payload}: PayloadAction<FormDefaults>) {
      state.formDefaults = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(
        userReceived,
        profileApi.endpoints.getProfile.matchFulfilled,
        profileApi.endpoints.updateProfile.matchFulfilled,
      ),
      (state, {payload}) => {
        if (state.user?.id === payload.id) {
          // Assigning field by field keeps the identity of an unchanged user.
          Object.assign(state.user, payload);
        }
      },
    ),
});

export const sessionReducer = sessionSlice.reducer;
export const {
  lockedSessionFound,
  sessionOpened,
  sessionEnded,
  deletionRequestConfirmed,
  deletedAccountFound,
  relockTimeoutElapsed,
  sessionUnlocked,
  sessionRemembered,
  biometricSettingChanged,
  formDefaultsChanged,
} = sessionSlice.actions;
