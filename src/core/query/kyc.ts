import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { type Photo, useDeviceServices } from '@/core/device';
import { userKeys } from './user';

/** Two photos over a slow mobile connection need longer than the default timeout. */
const UPLOAD_TIMEOUT_MS = 90_000;

export type Kyc = Schemas['KycState'];

export interface KycDraft {
  legalName: string;
  /** `YYYY-MM-DD` */
  dateOfBirth: string;
  idPhoto: Photo;
  selfie: Photo;
}

export const kycKeys = { all: ['kyc'] as const };

export function useKyc() {
  return useQuery({
    queryKey: kycKeys.all,
    queryFn: ({ signal }) => api.get('/kyc', { signal }),
    meta: { persist: false },
  });
}

export function useSubmitKyc() {
  const queryClient = useQueryClient();
  const { uploads } = useDeviceServices();

  return useMutation({
    mutationFn({ legalName, dateOfBirth, idPhoto, selfie }: KycDraft) {
      const body = new FormData();
      body.append('legalName', legalName);
      body.append('dateOfBirth', dateOfBirth);
      uploads.appendPhoto(body, 'idPhoto', idPhoto);
      uploads.appendPhoto(body, 'selfie', selfie);
      return api.post('/kyc', { body, timeoutMs: UPLOAD_TIMEOUT_MS });
    },
    onSuccess: (kyc) => queryClient.setQueryData(kycKeys.all, kyc),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: userKeys.all });
    },
  });
}
