import type {DroppedChange} from '../../domain/outbox/outbox';
import {listDroppedChanges} from '../../domain/outbox/droppedChanges';
import {useAppSelector} from '../useAppStore';
import {shallowEqual} from 'react-redux';

export function useDroppedChanges(clientId: string): DroppedChange[] {
  return useAppSelector(
    state => listDroppedChanges(state.outbox.stored, clientId),
    shallowEqual,
  );
}
