import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import type { Kyc } from '@/core/query/kyc';
import { getServerNow } from '@/core/serverClock';
import { findDateOfBirthError, toDateParts } from '../dateOfBirth';

function createDetailsSchema(t: TFunction) {
  return z.object({
    legalName: z.string().trim().min(1, t('verification.details.legalNameRequired')),
    dateOfBirth: z
      .object({ day: z.string(), month: z.string(), year: z.string() })
      .superRefine((parts, context) => {
        const error = findDateOfBirthError(parts, getServerNow());
        if (error) {
          context.addIssue({ code: 'custom', message: t(`verification.details.errors.${error}`) });
        }
      }),
  });
}

export type DetailsForm = UseFormReturn<z.infer<ReturnType<typeof createDetailsSchema>>>;

/** A resubmission starts from the details of the rejected submission. */
export function useDetailsForm(kyc: Kyc): DetailsForm {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(createDetailsSchema(t)),
    defaultValues: { legalName: kyc.legalName ?? '', dateOfBirth: toDateParts(kyc.dateOfBirth) },
  });
}
