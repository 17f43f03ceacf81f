import { createSlice } from '@reduxjs/toolkit';

// Tokens stay in the secure store and the API client, never in Redux.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', isExpired: false, user: null },
  reducers: {
    sessionStarted: (_, { payload: user }) => ({ status: 'signedIn', isExpired: false, user }),
    sessionExpired: (state) => ({ ...state, isExpired: true }),
    sessionEnded: () => ({ status: 'signedOut', isExpired: false, user: null }),
  },
});

export const { sessionStarted, sessionExpired, sessionEnded } = sessionSlice.actions;
