import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './auth-slice';

interface UploadStatus {
  isUploading: boolean;
  /** Error code of the latest attempt, or null when it succeeded. */
  errorCode: string | null;
}

const initialState: UploadStatus = { isUploading: false, errorCode: null };

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadStarted: state => {
      state.isUploading = true;
    },
    uploadSucceeded: () => initialState,
    uploadFailed: (_state, action: PayloadAction<string>) => ({
      isUploading: false,
      errorCode: action.payload,
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { uploadStarted, uploadSucceeded, uploadFailed } =
  uploadsSlice.actions;
