export interface PickedImage {
  /** For display in an `Image`. */
  uri: string;
  /** The value to append to a `FormData` body. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export type PickImageResult =
  { status: 'picked'; image: PickedImage } | { status: 'cancelled' | 'denied' | 'failed' };

export interface ImagePicker {
  pickImage(): Promise<PickImageResult>;
}
