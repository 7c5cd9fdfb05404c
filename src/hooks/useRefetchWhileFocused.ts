import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import type {QueryResult} from '../store/baseApi';
import {getQueryId, queryHidden, queryShown} from '../store/cache/cacheActions';
import {useAppDispatch} from './useAppStore';

/**
 * Lets a stale `query` be refetched while its screen is focused, or always outside a screen.
 * `useQueryState` calls this. Unlike `useIsFocused`, it causes no render.
 */
export function useRefetchWhileFocused<Query extends QueryResult>(
  query: Query,
): Query {
  const dispatch = useAppDispatch();
  const navigation = useContext(NavigationContext);
  const queryId = getQueryId(query);

  useEffect(() => {
    let wasShown = false;
    const setShown = (isShown: boolean) => {
      if (isShown !== wasShown) {
        wasShown = isShown;
        dispatch(isShown ? queryShown(queryId) : queryHidden(queryId));
      }
    };
    setShown(navigation?.isFocused() ?? true);
    const removeFocusListener = navigation?.addListener('focus', () =>
      setShown(true),
    );
    const removeBlurListener = navigation?.addListener('blur', () =>
      setShown(false),
    );
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      setShown(false);
    };
  }, [dispatch, queryId, navigation]);
  return query;
}
