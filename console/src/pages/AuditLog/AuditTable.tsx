import { Box, Text } from '@radix-ui/themes';
import { api, type Schemas } from '@/core/api';
import { matchesSearch } from '@/utils/search';
import { type Column, PagedTable, TwoLines } from '../../components';
import { format, formatIdentifier } from '../../utils/format';
import { type Change, listChanges } from './listChanges';

type Entry = Schemas['AuditEntry'];

const VISIBLE_CHANGE_COUNT = 3;

const ACTION_NAMES: Record<string, string> = {
  'api_key.create': 'Created a feed key',
  'api_key.revoke': 'Revoked a feed key',
  'asset.halt': 'Halted trading',
  'asset.list': 'Listed a coin',
  'asset.resume': 'Resumed trading',
  'asset.update': 'Edited a coin',
  'card_refund.assign': 'Assigned a card refund',
  'chat.claim': 'Took a chat',
  'chat.close': 'Closed a chat',
  'chat.release': 'Released a chat',
  'chat.reply': 'Replied in a chat',
  'country.update': 'Edited a country',
  'deposit.assign': 'Assigned a deposit',
  'earn_product.create': 'Added an Earn product',
  'earn_product.update': 'Edited an Earn product',
  'fee_tier.delete': 'Deleted a fee tier',
  'fee_tier.save': 'Set fee rates',
  'house.fund': 'Recorded funding',
  'kyc.approve': 'Approved an identity',
  'kyc.reject': 'Rejected an identity',
  'kyc.view_photo': 'Viewed an identity photo',
  'nft.create': 'Added an NFT',
  'nft.create_collection': 'Added an NFT collection',
  'nft.delist': 'Delisted an NFT',
  'nft.list': 'Priced an NFT',
  'prices.update': 'Set prices',
  'staff.create': 'Added a staff member',
  'staff.reset_access': 'Reset a member’s access',
  'staff.update': 'Edited a staff member',
  'user.freeze': 'Froze an account',
  'user.reset_two_factor': 'Reset a user’s 2-factor',
  'user.set_fee_tier': 'Changed a user’s fee tier',
  'user.unfreeze': 'Unfroze an account',
  'withdrawal.approve': 'Approved a withdrawal',
  'withdrawal.reject': 'Rejected a withdrawal',
};

const COLUMNS: Column<Entry>[] = [
  {
    header: 'When and who',
    render: (entry) => (
      <TwoLines title={format.dateTime(entry.createdAt)} subtitle={entry.staffEmail} />
    ),
  },
  {
    header: 'What',
    render: (entry) => (
      <TwoLines
        title={ACTION_NAMES[entry.action] ?? formatIdentifier(entry.action)}
        subtitle={describeTarget(entry)}
      />
    ),
  },
  { header: 'Before and after', render: (entry) => <Changes entry={entry} /> },
];

/** Lists the entries on one `target`, or all entries with a search field. */
export function AuditTable({ target }: { target?: string }) {
  return (
    <PagedTable
      queryKey={['auditLog', target]}
      fetchPage={(request) =>
        api.get('/admin/audit-log', {
          query: { ...request, target, actions: findActions(request.search) },
        })
      }
      columns={COLUMNS}
      getRowKey={(entry) => entry.id}
      searchLabel={target ? undefined : 'Search by e-mail, coin or action'}
      emptyMessage="No staff action yet."
    />
  );
}

/** The server stores an action's code, so the codes whose displayed names match go with the search. */
function findActions(search: string | undefined): string | undefined {
  if (!search) return undefined;
  const matches = Object.entries(ACTION_NAMES).filter(([, name]) => matchesSearch(search, name));
  return matches.map(([action]) => action).join(',');
}

function describeTarget({ target, targetEmail }: Entry): string {
  const [kind = '', name = ''] = target.split(':');
  return targetEmail ?? `${formatIdentifier(kind)} ${name.replaceAll('_', ' ')}`;
}

function Changes({ entry }: { entry: Entry }) {
  const lines = listChanges(entry.before, entry.after).map((change) => (
    <ChangeLine key={change.field} change={change} />
  ));
  return (
    <Box maxWidth="440px">
      {lines.slice(0, VISIBLE_CHANGE_COUNT)}
      {lines.length > VISIBLE_CHANGE_COUNT && (
        <details>
          <Text asChild size="1" color="teal" weight="medium">
            <summary>{lines.length - VISIBLE_CHANGE_COUNT} more</summary>
          </Text>
          {lines.slice(VISIBLE_CHANGE_COUNT)}
        </details>
      )}
    </Box>
  );
}

function ChangeLine({ change: { field, before, after } }: { change: Change }) {
  return (
    <Text as="div" size="1" my="1" style={{ overflowWrap: 'anywhere' }}>
      <Text color="gray">
        {field}: {before !== undefined && <del>{before}</del>}
        {before !== undefined && after !== undefined && ' → '}
      </Text>
      {after}
    </Text>
  );
}
