import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Button } from '../Button';
import { Footer } from '../Footer';
import { ScrollContent } from '../ScrollContent';
import { DiscardGuard } from './DiscardGuard';

/**
 * The body of a form screen: scrolling fields, the submit button and the discard
 * question. save is the form's useSave, whose submit is the default onSubmit.
 * summary is an EffectList, fixed above the footer so that it is visible at the tap.
 */
export function FormContent({
  form,
  save,
  submitLabel,
  onSubmit = save.submit,
  extraButton,
  summary,
  children,
}) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      <View style={styles.summary}>{summary}</View>
      <Footer>
        {extraButton}
        <Button
          fill
          label={submitLabel ?? t('common.save')}
          isLoading={save.isPending}
          onPress={onSubmit}
        />
      </Footer>
      <DiscardGuard control={form.control} isSaving={save.isPending} />
    </>
  );
}

// With the EffectList's own padding, its text lines up with the footer's buttons.
const styles = StyleSheet.create({
  summary: { backgroundColor: colors.tint, paddingHorizontal: spacing.xs },
});
