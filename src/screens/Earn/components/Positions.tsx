import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import type { EarnPosition } from '@/core/query/earn';
import { PositionCard } from './PositionCard';

const COLLAPSED_COUNT = 3;

/** A long list starts collapsed, so that the products stay in reach. */
export function Positions({ positions }: { positions: EarnPosition[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePositions = isExpanded ? positions : positions.slice(0, COLLAPSED_COUNT);

  return (
    <>
      {visiblePositions.map((position) => (
        <PositionCard key={position.id} position={position} />
      ))}
      {visiblePositions.length < positions.length && (
        <Button
          variant="ghost"
          size="medium"
          label={t('earn.position.showAll', { count: positions.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
