import { Badge, Text } from '@radix-ui/themes';
import { z } from 'zod';
import { api, type Schemas } from '@/core/api';
import { matchesSearch } from '@/utils/search';
import { type Column, Page, PagedTable, type PageRequest, SecondaryButton } from '../../components';
import { CheckboxField, FormDialog } from '../../forms';
import { getCountryName } from '../../utils/format';

type Country = Schemas['CountryConfig'];

const countrySchema = z.object({ allowed: z.boolean(), cardEnabled: z.boolean() });

const COLUMNS: Column<Country>[] = [
  { header: 'Country', render: ({ iso2 }) => <Text weight="bold">{getCountryName(iso2)}</Text> },
  { header: 'Code', render: ({ iso2 }) => iso2 },
  {
    header: 'Sign-up',
    render: ({ allowed }) => (
      <Badge color={allowed ? 'green' : 'red'}>{allowed ? 'Open' : 'Blocked'}</Badge>
    ),
  },
  {
    header: 'Sterna Card',
    render: ({ cardEnabled }) => (
      <Badge color={cardEnabled ? 'green' : 'gray'}>
        {cardEnabled ? 'Offered' : 'Not offered'}
      </Badge>
    ),
  },
  { header: 'Actions', kind: 'actions', render: (country) => <CountryDialog country={country} /> },
];

/** The server knows only the 249 codes, not their names, so this one list is searched and paged here. */
async function fetchCountryPage({ search = '', cursor = '0', limit }: PageRequest) {
  const countries = (await api.get('/countries')).items
    .filter(({ iso2 }) => matchesSearch(search, iso2, getCountryName(iso2)))
    .sort((first, second) => getCountryName(first.iso2).localeCompare(getCountryName(second.iso2)));
  const endIndex = Number(cursor) + limit;
  return {
    items: countries.slice(Number(cursor), endIndex),
    nextCursor: endIndex < countries.length ? String(endIndex) : null,
  };
}

export function CountriesPage() {
  return (
    <Page
      title="Countries"
      description="Where people can sign up, and where the card is offered. The United States and its territories stay blocked."
    >
      <PagedTable
        queryKey={['countries']}
        fetchPage={fetchCountryPage}
        columns={COLUMNS}
        getRowKey={({ iso2 }) => iso2}
        searchLabel="Search by name or code"
        emptyMessage="There is no country."
      />
    </Page>
  );
}

function CountryDialog({ country: { iso2, ...settings } }: { country: Country }) {
  return (
    <FormDialog
      trigger={<SecondaryButton>Edit</SecondaryButton>}
      title={getCountryName(iso2)}
      description="Blocking sign-up doesn’t close the accounts that already exist."
      schema={countrySchema}
      defaultValues={settings}
      submitLabel="Save"
      onSubmit={(body) => api.put('/admin/countries/{iso2}', { path: { iso2 }, body })}
    >
      {(control) => (
        <>
          <CheckboxField control={control} name="allowed" label="Residents can sign up" />
          <CheckboxField control={control} name="cardEnabled" label="The Sterna Card is offered" />
        </>
      )}
    </FormDialog>
  );
}
