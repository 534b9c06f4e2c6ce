import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { CardItem } from '../Production/CardItem';

export function OpenCards({ cards }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showAll = {
    label: t('common.all'),
    onPress: () => navigation.navigate('Production', { tab: 'cards' }),
  };
  return (
    <Section title={t('home.cards.title')} action={cards.length > 0 && showAll}>
      {cards.map(card => (
        <CardItem key={card.id} card={card} />
      ))}
      {cards.length === 0 && (
        <RowGroup>
          <ListRow
            title={t('home.cards.none')}
            subtitle={t('home.cards.noneHint')}
            leading={<IconCircle icon={Layers} />}
          />
        </RowGroup>
      )}
    </Section>
  );
}
