import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { ConnectionState } from '@/services/connection/slice';
import type { DeviceServices } from '@/services/device/types';
import type { OutboxQueue } from '@/services/outbox/queue';
import type { OutboxSender } from '@/services/outbox/sender';
import type { OutboxState } from '@/services/outbox/slice';
import type { SessionState } from '@/services/session/slice';
import type { MySitesState } from '@/services/sites/slice';

/** Omits RTK Query's state, which only its own hooks read. */
export type RootState = {
  connection: ConnectionState;
  mySites: MySitesState;
  outbox: OutboxState;
  session: SessionState;
};

/** The third argument of every thunk. */
export type StoreServices = { device: DeviceServices; outbox: { queue: OutboxQueue; sender: OutboxSender } };

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
