import { useState } from 'react';
import { hasErrorCode } from '@/core/api';
import { useDeviceServices } from '@/core/device';
import { describeMoneyError } from '@/core/money';
import { type NftListing, useBuyNft } from '@/core/query/nft';

export type Purchase = ReturnType<typeof usePurchase>;

function isListingChanged(error: unknown): boolean {
  return hasErrorCode(error, 'nft_price_changed') || hasErrorCode(error, 'nft_not_listed');
}

/** The steps of a purchase. `offer` is fixed when the confirmation opens, so no refetch can change what is paid. */
export function usePurchase(nftId: string) {
  const { haptics } = useDeviceServices();
  const buyNft = useBuyNft(nftId);
  const [offer, setOffer] = useState<NftListing>();
  const [step, setStep] = useState<'closed' | 'confirming' | 'bought'>('closed');
  const errorMessage = buyNft.error ? describeMoneyError(buyNft.error) : undefined;

  function start(listing: NftListing) {
    buyNft.reset();
    setOffer(listing);
    setStep('confirming');
  }

  function confirm() {
    if (!offer) return;
    buyNft.mutate(offer, {
      onSuccess() {
        haptics.trigger('success');
        setStep('bought');
      },
      onError(error) {
        if (isListingChanged(error)) setStep('closed');
      },
    });
  }

  return {
    offer,
    step,
    isPending: buyNft.isPending,
    errorMessage: isListingChanged(buyNft.error) ? undefined : errorMessage,
    /** Why the confirmation closed by itself. */
    listingChange: isListingChanged(buyNft.error) ? errorMessage : undefined,
    start,
    confirm,
    close: () => setStep('closed'),
  };
}
