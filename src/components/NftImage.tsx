import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { resolveApiUrl } from '@/core/api';
import type { NftItem } from '@/core/query/nft';
import { joinClasses } from '@/utils';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface NftImageProps {
  item: NftItem;
  /** Shows the whole image instead of the thumbnail. */
  full?: boolean;
  /** Gives the square's width and radius. */
  className: string;
}

/** A square artwork. The icon behind it shows while it loads, and when it cannot be loaded. */
export function NftImage({ item, full = false, className }: NftImageProps) {
  const uri = resolveApiUrl(full ? item.imageUrl : item.thumbnailUrl);
  const [loadedUri, setLoadedUri] = useState<string>();

  return (
    <View
      className={joinClasses(
        'aspect-square items-center justify-center overflow-hidden bg-raised',
        className,
      )}
    >
      {loadedUri !== uri && <Icon icon={ImageIcon} tone="muted" size={22} />}
      <Image
        // A recycled cell must not show the previous item's image under the new title.
        key={uri}
        source={{ uri }}
        accessible={full}
        accessibilityLabel={full ? item.title : undefined}
        resizeMode={full ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
        onLoad={() => setLoadedUri(uri)}
      />
    </View>
  );
}

/** The thumbnail, title and collection, at the top of a form or a confirmation. */
export function NftRow({ item }: { item: NftItem }) {
  return (
    <ListRow
      leading={<NftImage item={item} className="w-16 rounded-control" />}
      title={item.title}
      subtitle={item.collection}
    />
  );
}
