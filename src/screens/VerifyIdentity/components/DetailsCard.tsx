import { useTranslation } from 'react-i18next';
import { Card, DetailRow } from '@/components';
import type { Kyc } from '@/core/query/kyc';
import { useFormatter } from '@/utils';

type DetailsCardProps = Pick<Kyc, 'legalName' | 'dateOfBirth'> & Partial<Pick<Kyc, 'submittedAt'>>;

export function DetailsCard({ legalName, dateOfBirth, submittedAt }: DetailsCardProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  if (!legalName || !dateOfBirth) return null;

  // A date without a time would be read as UTC, and shown a day early west of Greenwich.
  const localBirthDate = `${dateOfBirth}T12:00:00`;

  return (
    <Card padding="details">
      <DetailRow label={t('verification.details.legalName')} value={legalName} />
      <DetailRow
        label={t('verification.details.dateOfBirth')}
        value={format.date(localBirthDate)}
      />
      {submittedAt ? (
        <DetailRow label={t('verification.submittedAt')} value={format.date(submittedAt)} />
      ) : null}
    </Card>
  );
}
