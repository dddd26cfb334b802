import { useMutation, useQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { useRefetch } from './useRefetch';

export type PaymentMethod = Schemas['PaymentMethod'];

const paymentMethodKeys = { all: ['paymentMethods'] as const };

export function formatCardLabel({ brand, last4 }: Pick<PaymentMethod, 'brand' | 'last4'>): string {
  return `${brand} •••• ${last4}`;
}

export function usePaymentMethods() {
  return useQuery({
    queryKey: paymentMethodKeys.all,
    queryFn: async ({ signal }) => (await api.get('/payment-methods', { signal })).items,
  });
}

/** The mutation stays pending until the list shows its result. */
function usePaymentMethodMutation<Data>(
  mutationFn: (id: string) => Promise<Data>,
  onSuccess: (data: Data) => void,
) {
  const refetchCards = useRefetch(paymentMethodKeys.all);
  return useMutation({
    mutationFn,
    async onSuccess(data) {
      await refetchCards();
      onSuccess(data);
    },
  });
}

/** Asks the payment provider for a single-use card form. */
export function useCreateCardForm() {
  return useMutation({ mutationFn: () => api.post('/payment-methods/forms') });
}

/** Saves the card that the user entered in the form with the given id. */
export function useAddCard(onSuccess: (card: PaymentMethod) => void) {
  return usePaymentMethodMutation(
    (formId) => api.post('/payment-methods', { body: { formId } }),
    onSuccess,
  );
}

export function useSetDefaultCard(onSuccess: () => void) {
  return usePaymentMethodMutation(
    (id) => api.put('/payment-methods/{id}/default', { path: { id } }),
    onSuccess,
  );
}

export function useRemoveCard(onSuccess: () => void) {
  return usePaymentMethodMutation(
    (id) => api.delete('/payment-methods/{id}', { path: { id } }),
    onSuccess,
  );
}
