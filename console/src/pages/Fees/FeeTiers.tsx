import { Flex, Grid, Text } from '@radix-ui/themes';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api, type Schemas } from '@/core/api';
import {
  AddButton,
  type Column,
  QueryState,
  SecondaryButton,
  Section,
  Table,
} from '../../components';
import {
  ConfirmDialog,
  FormDialog,
  percentAsFraction,
  requiredText,
  TextField,
  toPercentText,
} from '../../forms';
import { format, formatIdentifier } from '../../utils/format';
import { useFeeTiers } from './useFeeTiers';

const DEFAULT_TIER = 'standard';

const RATES = [
  { name: 'makerRate', label: 'Maker' },
  { name: 'takerRate', label: 'Taker' },
  { name: 'cardRate', label: 'Card' },
] as const;

const tierSchema = z.object({
  tier: requiredText,
  makerRate: percentAsFraction,
  takerRate: percentAsFraction,
  cardRate: percentAsFraction,
});

const COLUMNS: Column<Schemas['FeeTier']>[] = [
  {
    header: 'Tier',
    render: ({ schedule }) => <Text weight="bold">{formatIdentifier(schedule.tier)}</Text>,
  },
  ...RATES.map(
    ({ name, label }): Column<Schemas['FeeTier']> => ({
      header: label,
      kind: 'figure',
      render: ({ schedule }) => format.rate(schedule[name]),
    }),
  ),
  { header: 'Users', kind: 'figure', render: ({ userCount }) => format.number(userCount) },
  {
    header: 'Actions',
    kind: 'actions',
    render: ({ schedule, userCount }) => (
      <Flex justify="end" gap="2">
        {schedule.tier !== DEFAULT_TIER && userCount === 0 && (
          <ConfirmDialog
            trigger={<SecondaryButton>Delete</SecondaryButton>}
            title={`Delete the ${formatIdentifier(schedule.tier)} tier?`}
            description="No user is in it."
            submitLabel="Delete"
            isDestructive
            onSubmit={() => api.delete('/admin/fees/{tier}', { path: { tier: schedule.tier } })}
          />
        )}
        <TierDialog schedule={schedule} trigger={<SecondaryButton>Edit</SecondaryButton>} />
      </Flex>
    ),
  },
];

export function FeeTiers() {
  return (
    <Section
      title="Fee tiers"
      description="New users start in Standard. A user’s tier is set on their page."
      actions={<TierDialog trigger={<AddButton variant="soft">Add tier</AddButton>} />}
    >
      <QueryState query={useFeeTiers()}>
        {(tiers) => (
          <Table
            columns={COLUMNS}
            rows={tiers}
            getRowKey={({ schedule }) => schedule.tier}
            emptyMessage="There is no tier."
          />
        )}
      </QueryState>
    </Section>
  );
}

function TierDialog({
  schedule,
  trigger,
}: {
  schedule?: Schemas['FeeSchedule'];
  trigger: ReactNode;
}) {
  const getRateText = (name: (typeof RATES)[number]['name']) =>
    schedule ? toPercentText(schedule[name]) : '';
  return (
    <FormDialog
      trigger={trigger}
      title={schedule ? `Edit the ${formatIdentifier(schedule.tier)} tier` : 'Add a tier'}
      description="The rates apply from each user’s next quote or order. Open orders keep theirs."
      schema={tierSchema}
      defaultValues={{
        tier: schedule?.tier ?? '',
        makerRate: getRateText('makerRate'),
        takerRate: getRateText('takerRate'),
        cardRate: getRateText('cardRate'),
      }}
      submitLabel="Save"
      onSubmit={({ tier, ...rates }, { isConfirmed }) =>
        api.put('/admin/fees/{tier}', {
          path: { tier },
          body: { ...rates, isConfirmed, isNew: !schedule },
        })
      }
    >
      {(control) => (
        <>
          {!schedule && <TextField control={control} name="tier" label="Name" />}
          <Grid columns="3" gap="4">
            {RATES.map(({ name, label }) => (
              <TextField
                key={name}
                control={control}
                name={name}
                label={label}
                suffix="%"
                inputMode="decimal"
              />
            ))}
          </Grid>
        </>
      )}
    </FormDialog>
  );
}
