import type {
  Action,
  Store,
  ThunkAction,
  ThunkDispatch,
} from '@reduxjs/toolkit';
import type { Devices, DocumentHasher } from '../../services';
import type { RootState } from '../reducers/rootReducer';

export type { RootState };

export interface ThunkDependencies {
  devices: Devices;
  hashDocumentNumber: DocumentHasher['hashDocumentNumber'];
}

export type StoreDispatch = ThunkDispatch<RootState, ThunkDependencies, Action>;

export type RootStore = Store<RootState> & { dispatch: StoreDispatch };

export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  Action
>;
