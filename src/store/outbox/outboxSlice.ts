import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import {EMPTY_OUTBOX} from '../../domain/outbox/outbox';
import type {Outbox} from '../../domain/outbox/outbox';
import type {UploadProgress} from '../../domain/outbox/outboxViews';
import type {SyncNotice} from '../../domain/outbox/syncNotice';
import type {ReplayStatus} from '../../services/outbox/replayScheduler';
import {sessionEnded} from '../auth/sessionSlice';

interface OutboxState {
  /** A read-only copy of the signed-in user's outbox on disk. */
  stored: Outbox;
  replayStatus: ReplayStatus;
  upload: UploadProgress | null;
  notices: SyncNotice[];
}

const initialState: OutboxState = {
  stored: EMPTY_OUTBOX,
  replayStatus: {isSyncing: false, isRetrying: false},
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
    replayStatusChanged(state, {payload}: PayloadAction<ReplayStatus>) {
      Object.assign(state.replayStatus, payload);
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
  replayStatusChanged,
  uploadProgressed,
  noticeAdded,
  noticesShown,
} = outboxSlice.actions;
