import type {TypedStartListening} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {getSchoolDay} from '../../domain/school/schoolClock';
import {dataChanged} from '../cache/cacheActions';
import type {AppStore} from '../createAppStore';
import type {RootState} from '../rootReducer';
import {todayChanged} from './todaySlice';

/** Keeps `state.today` at the school's date. Returns the stop function. */
export function startTodayListeners(
  store: AppStore,
  startListening: TypedStartListening<RootState>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateToday() {
    const {today, remainingMs} = getSchoolDay(
      store.getState().offlineCache.utcOffset,
      Date.now(),
    );
    clearTimeout(timer);
    timer = setTimeout(handleDayEnd, remainingMs);
    store.dispatch(todayChanged(today));
  }

  function handleDayEnd() {
    updateToday();
    // No live message announces midnight. Each query that depends on the date has this topic.
    store.dispatch(dataChanged({topics: ['settings']}));
  }

  updateToday();
  const stopListening = startListening({
    predicate: (_action, state, previousState) =>
      state.offlineCache.utcOffset !== previousState.offlineCache.utcOffset,
    effect: updateToday,
  });
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', updateToday);
  return () => {
    clearTimeout(timer);
    stopListening();
    subscription.remove();
  };
}
