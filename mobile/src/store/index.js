import AsyncStorage from "@react-native-async-storage/async-storage";
import { combineReducers, configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";
import chatQueue from "./chatQueue";
import remembered from "./remembered";
import savedQueries from "./savedQueries";
import session from "./session";

export const store = configureStore({
  reducer: persistReducer(
    { key: "talent-booking", storage: AsyncStorage, timeout: 0 },
    combineReducers({ session, remembered, chatQueue, savedQueries }),
  ),
  middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
});

export const storeRestored = new Promise((resolve) => persistStore(store, null, resolve));
