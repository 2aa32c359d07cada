import { configureStore } from '@reduxjs/toolkit';

import { baseApi } from '@/services/api/baseApi';
import { connectionSlice } from '@/services/connection/slice';
import type { DeviceServices } from '@/services/device/types';
import { completeItem, sendItemRequest, uploadItemFile } from '@/services/outbox/actions';
import { itemStorage } from '@/services/outbox/itemStorage';
import { createQueue } from '@/services/outbox/queue';
import { createSender } from '@/services/outbox/sender';
import { itemsLoaded, outboxSlice, sendingItemChanged } from '@/services/outbox/slice';
import { sessionSlice } from '@/services/session/slice';
import { mySitesSlice } from '@/services/sites/slice';
import { createMySitesMiddleware } from '@/services/sites/sync';

import { createListeners } from './listeners';
import type { AppStore, StoreServices } from './types';

const SENDER_LOCK_NAME = 'frontage-outbox-sender';

export function createStore(device: DeviceServices): AppStore {
  const queue = createQueue(itemStorage, (userId, items) => store.dispatch(itemsLoaded({ userId, items })));
  const sender = createSender({
    queue,
    transport: {
      uploadFile: (item, upload) => store.dispatch(uploadItemFile(item, upload)),
      sendRequest: (item) => store.dispatch(sendItemRequest(item)),
    },
    getUserId: () => store.getState().session.user?.id,
    runExclusively: (task) => device.runWithLock(SENDER_LOCK_NAME, task),
    completeItem: (item) => store.dispatch(completeItem(item)),
    onSendingChange: (clientRef) => store.dispatch(sendingItemChanged(clientRef)),
  });
  const services: StoreServices = { device, outbox: { queue, sender } };

  const store: AppStore = configureStore({
    reducer: {
      [baseApi.reducerPath]: baseApi.reducer,
      connection: connectionSlice.reducer,
      mySites: mySitesSlice.reducer,
      outbox: outboxSlice.reducer,
      session: sessionSlice.reducer,
    },
    // The two development checks traverse the whole state on each action, which is slow with thousands of sites.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createListeners(services), createMySitesMiddleware(), baseApi.middleware),
  });
  return store;
}
