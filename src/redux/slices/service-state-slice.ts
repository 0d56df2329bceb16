import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionState } from '../../services/session/session-state';
import type { TrackingSnapshot } from '../../services/tracking/tracking-contract';

interface ServiceState {
  session: SessionState;
  tracking: TrackingSnapshot | null;
  isOnline: boolean;
}

const initialState: ServiceState = {
  session: { status: 'restoring' },
  tracking: null,
  isOnline: true,
};

/** A copy of what the services publish. Screens change it only through them. */
export const serviceStateSlice = createSlice({
  name: 'services',
  initialState,
  reducers: {
    updateServiceState: (
      state,
      { payload }: PayloadAction<Partial<ServiceState>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { updateServiceState } = serviceStateSlice.actions;
