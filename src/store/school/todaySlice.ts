import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {getDeviceToday} from '../../domain/dates';

/** The school's current date. */
const todaySlice = createSlice({
  name: 'today',
  initialState: getDeviceToday,
  reducers: {
    todayChanged: (_state, {payload}: PayloadAction<string>) => payload,
  },
});

export const todayReducer = todaySlice.reducer;
export const {todayChanged} = todaySlice.actions;
