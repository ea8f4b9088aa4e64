import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './authenticationSlice';

/** The client's choices so far. They survive moving between the booking steps. */
export interface BookingDraft {
  /** Defaults to the account holder. */
  personId?: string;
  serviceId?: string;
  /** Omitted for any staff member. */
  staffId?: string;
  /** Defaults to the first day with a free slot, from `earliestDate`. */
  date?: string;
  earliestDate?: string;
  notes: string;
  replacedAppointmentId?: string;
  browTryOnId?: string;
}

const initialState: BookingDraft = { notes: '' };

export const bookingDraftSlice = createSlice({
  name: 'bookingDraft',
  initialState,
  reducers: {
    bookingStarted: (
      _state,
      { payload }: PayloadAction<Partial<BookingDraft>>,
    ) => ({ ...initialState, ...payload }),
    bookingDraftChanged: (
      state,
      { payload }: PayloadAction<Partial<BookingDraft>>,
    ) => ({ ...state, ...payload }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { bookingStarted, bookingDraftChanged } =
  bookingDraftSlice.actions;
