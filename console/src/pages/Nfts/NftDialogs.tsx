import { Flex, Grid } from '@radix-ui/themes';
import { z } from 'zod';
import { api, type Schemas } from '@/core/api';
import { AddButton, SecondaryButton } from '../../components';
import {
  ConfirmDialog,
  FormDialog,
  ImageField,
  positiveDecimal,
  requiredText,
  TextAreaField,
  TextField,
} from '../../forms';
import { buildFormData, UPLOAD_TIMEOUT_MS } from '../../utils/formData';

const collectionSchema = z.object({ name: requiredText, description: z.string() });
const listingSchema = z.object({ listPrice: positiveDecimal, priceSymbol: requiredText });
const itemSchema = listingSchema.extend({
  title: requiredText,
  description: z.string(),
  image: z
    .instanceof(File)
    .nullable()
    .refine((file) => file !== null, 'Choose an image.'),
});

export function AddCollectionDialog() {
  return (
    <FormDialog
      trigger={<AddButton>Add collection</AddButton>}
      title="Add a collection"
      description="Users see its name and description in the marketplace."
      schema={collectionSchema}
      defaultValues={{ name: '', description: '' }}
      submitLabel="Add"
      onSubmit={(body) => api.post('/admin/nft/collections', { body })}
    >
      {(control) => (
        <>
          <TextField control={control} name="name" label="Name" />
          <TextAreaField
            control={control}
            name="description"
            label="Description"
            hint="Optional."
          />
        </>
      )}
    </FormDialog>
  );
}

export function AddItemDialog({ collection }: { collection: Schemas['NftCollection'] }) {
  return (
    <FormDialog
      trigger={<SecondaryButton>Add item</SecondaryButton>}
      title={`Add to ${collection.name}`}
      description="The title and the image can’t be changed later."
      schema={itemSchema}
      defaultValues={{ title: '', description: '', image: null, listPrice: '', priceSymbol: 'ETH' }}
      submitLabel="Add and list"
      onSubmit={(values) =>
        api.post('/admin/nft', {
          body: buildFormData({ ...values, collectionId: collection.id }),
          timeoutMs: UPLOAD_TIMEOUT_MS,
        })
      }
    >
      {(control) => (
        <>
          <TextField control={control} name="title" label="Title" />
          <ImageField control={control} name="image" label="Image" hint="JPEG or PNG." />
          <Grid columns="2" gap="4">
            <TextField control={control} name="listPrice" label="Price" inputMode="decimal" />
            <TextField control={control} name="priceSymbol" label="Coin" />
          </Grid>
          <TextAreaField
            control={control}
            name="description"
            label="Description"
            hint="Optional."
          />
        </>
      )}
    </FormDialog>
  );
}

/** For an item that a house account owns. */
export function ListingActions({
  item: { id, title, listPrice, priceSymbol },
}: {
  item: Schemas['NftItem'];
}) {
  return (
    <Flex justify="end" gap="2">
      {listPrice && (
        <ConfirmDialog
          trigger={<SecondaryButton>Delist</SecondaryButton>}
          title={`Take “${title}” off sale?`}
          description="You can list it again at any time."
          submitLabel="Delist"
          onSubmit={() => api.delete('/admin/nft/{id}/listing', { path: { id } })}
        />
      )}
      <FormDialog
        trigger={<SecondaryButton>Set price</SecondaryButton>}
        title={title}
        description="The item is on sale at this price as soon as you save."
        schema={listingSchema}
        defaultValues={{ listPrice: listPrice ?? '', priceSymbol }}
        submitLabel="Save"
        onSubmit={(body) => api.put('/admin/nft/{id}/listing', { path: { id }, body })}
      >
        {(control) => (
          <Grid columns="2" gap="4">
            <TextField control={control} name="listPrice" label="Price" inputMode="decimal" />
            <TextField control={control} name="priceSymbol" label="Coin" />
          </Grid>
        )}
      </FormDialog>
    </Flex>
  );
}
