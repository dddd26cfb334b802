import { Button } from '@radix-ui/themes';
import { z } from 'zod';
import { api, type Schemas } from '@/core/api';
import { SecondaryButton } from '../../components';
import { FormDialog, ReasonDialog, requiredText, SelectField } from '../../forms';
import { formatIdentifier } from '../../utils/format';
import { useFeeTiers } from '../Fees/useFeeTiers';
import { TwoFactorResetDialog } from './TwoFactorResetDialog';

const REASON_HINT = 'For the audit log. The user doesn’t see it.';

const tierSchema = z.object({ tier: requiredText });

export function UserActions({ user }: { user: Schemas['User'] }) {
  const path = { id: user.id };
  const tiers = useFeeTiers().data?.map(({ schedule }) => schedule.tier);
  return (
    <>
      <FormDialog
        trigger={
          <SecondaryButton size="3" disabled={!tiers}>
            Change fee tier
          </SecondaryButton>
        }
        title="Change fee tier"
        description="The new rates apply from the user’s next quote or order."
        schema={tierSchema}
        defaultValues={{ tier: user.feeSchedule.tier }}
        submitLabel="Save"
        onSubmit={(body) => api.put('/admin/users/{id}/fee-tier', { path, body })}
      >
        {(control) => (
          <SelectField
            control={control}
            name="tier"
            label="Tier"
            options={Object.fromEntries(tiers?.map((tier) => [tier, formatIdentifier(tier)]) ?? [])}
          />
        )}
      </FormDialog>
      {user.twoFactorEnabled && <TwoFactorResetDialog userId={user.id} />}
      {user.status === 'frozen' ? (
        <ReasonDialog
          key="unfreeze"
          trigger={<Button size="3">Unfreeze</Button>}
          title="Unfreeze this account?"
          description="The user can trade and move money again, and their held withdrawals go out."
          hint={REASON_HINT}
          submitLabel="Unfreeze"
          onSubmit={(body) => api.post('/admin/users/{id}/unfreeze', { path, body })}
        />
      ) : (
        <ReasonDialog
          key="freeze"
          trigger={
            <Button size="3" variant="soft" color="red">
              Freeze
            </Button>
          }
          title="Freeze this account?"
          description="Its open orders are cancelled and its unsent withdrawals are held. The user can still sign in and contact support."
          hint={REASON_HINT}
          submitLabel="Freeze"
          isDestructive
          onSubmit={(body) => api.post('/admin/users/{id}/freeze', { path, body })}
        />
      )}
    </>
  );
}
