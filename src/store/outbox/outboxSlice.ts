import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import type {FailureCode} from '../../domain/failure';
import {EMPTY_OUTBOX} from '../../domain/outbox/outbox';
import type {Outbox} from '../../domain/outbox/outbox';
import type {UploadProgress} from '../../domain/outbox/outboxViews';
import type {SyncNotice} from '../../domain/outbox/syncNotice';
import type {ReplayStatus} from '../../services/outbox/replayScheduler';
import {sessionEnded} from '../auth/sessionSlice';

interface OutboxState {
  /** A read-only copy of the signed-in user's outbox on disk. */
  stored: Outbox;
  isUnreadable: boolean;
  replayStatus: ReplayStatus;
  /** The code of each item's latest retryable failure, by `client_id`. */
  retryCodes: Partial<Record<string, FailureCode>>;
  upload: UploadProgress | null;
  /** The events that have not been announced yet. */
  notices: SyncNotice[];
}

const initialState: OutboxState = {
  stored: EMPTY_OUTBOX,
  isUnreadable: false,
  replayStatus: {isSyncing: false, isRetrying: false},
  retryCodes: {},
  upload: null,
  notices: [],
};

const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxStored(state, {payload}: PayloadAction<Outbox>) {
      state.stored = copyWithStructuralSharing(original(state).stored, payload);
    },
    outboxReadFailed(state) {
      state.isUnreadable = true;
    },
    replayStatusChanged(state, {payload}: PayloadAction<ReplayStatus>) {
      Object.assign(state.replayStatus, payload);
    },
    writeDeferred(
      state,
      {payload}: PayloadAction<{clientId: string; code: FailureCode}>,
    ) {
      state.retryCodes[payload.clientId] = payload.code;
    },
    writeSettled(state, {payload: clientId}: PayloadAction<string>) {
      state.retryCodes[clientId] = undefined;
    },
    uploadProgressed(state, {payload}: PayloadAction<UploadProgress | null>) {
      state.upload = payload;
    },
    noticeAdded(state, {payload}: PayloadAction<SyncNotice>) {
      state.notices.push(payload);
    },
    noticesShown(state, {payload: count}: PayloadAction<number>) {
      state.notices.splice(0, count);
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const outboxReducer = outboxSlice.reducer;
export const {
  outboxStored,
  outboxReadFailed,
  replayStatusChanged,
  writeDeferred,
  writeSettled,
  uploadProgressed,
  noticeAdded,
  noticesShown,
} = outboxSlice.actions;
