import type { TrackingStatus } from '@muster/domain/tracking/status';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface TrackingState {
  /** Null unless a field employee is signed in. */
  status: TrackingStatus | null;
}

const initialState: TrackingState = { status: null };

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    trackingStatusChanged: (
      state,
      action: PayloadAction<TrackingStatus | null>,
    ) => {
      state.status = action.payload;
    },
  },
});

export const { trackingStatusChanged } = trackingSlice.actions;
