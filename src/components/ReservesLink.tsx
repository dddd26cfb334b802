import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

export function ReservesLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card padding="rows">
      <ListRow
        leading={<IconBadge icon={ShieldCheck} tone="brand" />}
        title={t('reserves.link.title')}
        subtitle={t('reserves.link.subtitle')}
        chevron
        className="py-3.5"
        onPress={() => navigation.navigate('Reserves')}
      />
    </Card>
  );
}
