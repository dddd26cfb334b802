import { Button, Grid } from '@radix-ui/themes';
import { useQuery } from '@tanstack/react-query';
import { useNavigate } from 'react-router';
import { api, type Schemas } from '@/core/api';
import {
  DetailList,
  DetailRow,
  Page,
  Panel,
  PrivateImage,
  QueryState,
  RowLink,
  Section,
  StatusBadge,
} from '../../components';
import { ConfirmDialog, ReasonDialog } from '../../forms';
import { format, getCountryName } from '../../utils/format';
import { useRouteParameter } from '../../utils/useRouteParameter';

const PHOTOS = [
  { name: 'idPhoto', title: 'Identity document' },
  { name: 'selfie', title: 'Selfie' },
];

export function IdentityReviewPage() {
  const id = useRouteParameter('id');
  const query = useQuery({
    queryKey: ['kyc', 'submission', id],
    queryFn: () => api.get('/admin/kyc/{id}', { path: { id } }),
  });
  return (
    <Page
      title={query.data?.legalName ?? 'Identity review'}
      description="Check that the name and date of birth match the document, and that both photos show the same person."
      parent={{ label: 'Identity review', path: '/identity' }}
      actions={query.data?.status === 'pending' && <Decision submission={query.data} />}
    >
      <QueryState query={query}>
        {(submission) => (
          <>
            <Grid columns="2" gap="5">
              {PHOTOS.map(({ name, title }) => (
                <Section key={name} title={title}>
                  <PrivateImage
                    path={`/admin/kyc/${submission.id}/photos/${name}`}
                    alt={title}
                    aspectRatio={3 / 2}
                  />
                </Section>
              ))}
            </Grid>
            <Details submission={submission} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

function Details({ submission }: { submission: Schemas['KycSubmission'] }) {
  return (
    <Panel>
      <Grid columns="2" gap="8">
        <DetailList>
          <DetailRow label="Legal name">{submission.legalName}</DetailRow>
          {/* Without an offset the date is read as local time, so no time zone moves it. */}
          <DetailRow label="Date of birth">
            {format.date(`${submission.dateOfBirth}T00:00`)}
          </DetailRow>
          <DetailRow label="Country">{getCountryName(submission.country)}</DetailRow>
        </DetailList>
        <DetailList>
          <DetailRow label="Account">
            <RowLink to={`/users/${submission.userId}`}>{submission.email}</RowLink>
          </DetailRow>
          <DetailRow label="Submitted">{format.dateTime(submission.submittedAt)}</DetailRow>
          <DetailRow label="Status">
            <StatusBadge status={submission.status} />
          </DetailRow>
          {submission.rejectionReason && (
            <DetailRow label="Reason">{submission.rejectionReason}</DetailRow>
          )}
        </DetailList>
      </Grid>
    </Panel>
  );
}

function Decision({ submission: { id, legalName } }: { submission: Schemas['KycSubmission'] }) {
  const navigate = useNavigate();
  const openQueue = () => navigate('/identity');
  return (
    <>
      <ReasonDialog
        trigger={
          <Button size="3" variant="soft" color="red">
            Reject
          </Button>
        }
        title={`Reject ${legalName}?`}
        description="The user can submit new photos afterwards."
        hint="The user reads this, so say what to do differently."
        submitLabel="Reject"
        isDestructive
        onSubmit={(body) =>
          api.post('/admin/kyc/{id}/reject', { path: { id }, body }).then(openQueue)
        }
      />
      <ConfirmDialog
        trigger={<Button size="3">Approve</Button>}
        title={`Approve ${legalName}?`}
        description="Buying, selling and sending unlock at once."
        submitLabel="Approve"
        onSubmit={() => api.post('/admin/kyc/{id}/approve', { path: { id } }).then(openQueue)}
      />
    </>
  );
}
