import { LISTING_STATES, type Listing } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui';
import { useSetListingState } from '@/hooks/marketplace';

export interface OwnListingProps {
  postId: string;
  listing: Listing;
}

/** Shows the new state while it is being saved, and the old one again if saving fails. */
export function ListingStateControl({ postId, listing }: OwnListingProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useSetListingState();
  // A recycled list cell can still hold the mutation of another post.
  const isSaving = isPending && variables.id === postId;
  return (
    <Segmented
      label={t('marketplace.mine.state')}
      segments={LISTING_STATES.map((value) => ({ value, label: t(`trade.state.${value}`) }))}
      chosen={isSaving ? variables.state : listing.state}
      onChoose={(state) => mutate({ id: postId, state })}
    />
  );
}
