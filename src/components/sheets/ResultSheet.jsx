import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EffectList } from '../EffectList';
import { IconCircle } from '../IconCircle';
import { Column } from '../Layout';
import { Sheet } from './Sheet';

/** The outcome of a posting, shown until dismissed. extraButton is a Button with fill. */
export function ResultSheet({
  icon = CircleCheck,
  title,
  subtitle,
  effects = [],
  extraButton,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      hasHeader={false}
      onClose={onClose}
      footer={
        <>
          {extraButton}
          <Button fill label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Column align="center" style={styles.summary}>
        <IconCircle icon={icon} tone="success" size={72} />
        <Column gap="xs">
          <AppText role="heading" variant="display" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {subtitle}
          </AppText>
        </Column>
      </Column>
      {effects.length > 0 && <EffectList effects={effects} />}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: spacing.xl } });
