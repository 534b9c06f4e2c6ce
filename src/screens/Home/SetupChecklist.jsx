import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { Touchable } from '../../components/Touchable';
import { useUpdateCompany } from '../../hooks/useSession';
import { colors, sizes, spacing } from '../../theme';

/** A new company's first steps; steps says which are done. */
export function SetupChecklist({ steps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isProductSheetOpen, setIsProductSheetOpen] = useState(false);
  const dismissal = useUpdateCompany();
  const stepActions = Object.entries({
    products: () => setIsProductSheetOpen(true),
    stock: () => navigation.navigate('StockAdjustment'),
    recipe: () => navigation.navigate('Products'),
    team: () => navigation.navigate('InviteForm'),
  });
  const stepCount = stepActions.length;
  const doneCount = Object.values(steps).filter(Boolean).length;

  return (
    <Card style={styles.card}>
      <Row>
        <Column fill gap="none">
          <AppText role="heading" variant="heading">
            {t('home.setup.title')}
          </AppText>
          <AppText variant="caption">
            {t('home.setup.progress', { doneCount, stepCount })}
          </AppText>
        </Column>
        <Button
          variant="text"
          label={t('home.setup.dismiss')}
          isLoading={dismissal.isPending}
          onPress={() => dismissal.submit({ isSetupDismissed: true })}
        />
      </Row>
      <ProgressBar ratio={doneCount / stepCount} color="success" />
      <View>
        {stepActions.map(([name, onPress]) => (
          <StepRow
            key={name}
            label={t(`home.setup.${name}`)}
            isDone={steps[name]}
            onPress={onPress}
          />
        ))}
      </View>
      {isProductSheetOpen && (
        <ProductSheet onClose={() => setIsProductSheetOpen(false)} />
      )}
    </Card>
  );
}

function StepRow({ label, isDone, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={isDone ? undefined : onPress} style={styles.step}>
      {isDone ? (
        <CircleCheck
          aria-label={t('home.setup.done')}
          size={sizes.icon}
          color={colors.success}
        />
      ) : (
        <Circle size={sizes.icon} color={colors.inputBorder} />
      )}
      <AppText
        variant={isDone ? 'body' : 'title'}
        color={isDone ? 'textSecondary' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
      {!isDone && <ChevronRight size={20} color={colors.textSecondary} />}
    </Touchable>
  );
}

function ProductSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = [
    {
      label: t('home.setup.importProducts'),
      description: t('home.setup.importProductsHint'),
      icon: FileSpreadsheet,
      onPress: () => navigation.navigate('Import', { kind: 'products' }),
    },
    {
      label: t('home.setup.createProduct'),
      description: t('home.setup.createProductHint'),
      icon: Plus,
      onPress: () => navigation.navigate('ProductForm'),
    },
  ];
  return (
    <MenuSheet
      title={t('home.setup.products')}
      actions={actions}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  step: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
