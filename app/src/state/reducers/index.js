import { combineReducers } from "@reduxjs/toolkit";

import alerts from "./alertsReducer";
import bulletins from "./bulletinsReducer";
import feeds from "./feedsReducer";
import locations from "./locationsReducer";
import settings from "./settingsReducer";

export default combineReducers({ alerts, bulletins, feeds, locations, settings });
