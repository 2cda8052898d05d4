import type { PickedImage } from '../../services/imagePicker';
import { generatedApi, type NewWhiteLabelRequest, type WhiteLabel } from './generated/endpoints';

interface Upload extends Omit<NewWhiteLabelRequest, 'logo'> {
  logo: PickedImage | null;
  idempotencyKey: string;
}

const buildFormData = (fields: Record<string, string>, logo: PickedImage | null): FormData => {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  if (logo) {
    // React Native's FormData also takes a file descriptor, which the DOM's types do not allow.
    body.append('logo', logo.formPart as Blob);
  }
  return body;
};

/** The generated endpoint sends JSON, which cannot carry the logo. */
export const { useUploadWhiteLabelRequestMutation } = generatedApi.injectEndpoints({
  endpoints: build => ({
    uploadWhiteLabelRequest: build.mutation<WhiteLabel, Upload>({
      query: ({ logo, idempotencyKey, ...fields }) => ({
        url: '/whitelabel',
        method: 'POST',
        body: buildFormData(fields, logo),
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
      invalidatesTags: ['whiteLabel'],
    }),
  }),
});
