import { createSlice } from '@reduxjs/toolkit'

/** The state of the connection to the phone in this launch. It is not persisted. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isPhoneReachable: false, isUpdateRequired: false },
  reducers: {
    statusChanged(state, { payload: { isReachable } }) {
      state.isPhoneReachable = isReachable
    },
    newerVersionReceived(state) {
      state.isUpdateRequired = true
    },
  },
})

export const selectIsPhoneReachable = (state) => state.connection.isPhoneReachable
export const selectIsUpdateRequired = (state) => state.connection.isUpdateRequired
