export const UPLOAD_TIMEOUT_MS = 120_000;
export const IMAGE_TYPES = 'image/jpeg,image/png';

/** Leaves out the fields that are null. */
export function buildFormData(fields: Record<string, string | File | null>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null) formData.append(name, value);
  }
  return formData;
}
