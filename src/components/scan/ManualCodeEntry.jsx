import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Field } from '../forms/Field';
import { TextBox } from '../forms/TextBox';
import { Row } from '../Layout';

/** A button that reveals a field for a code; the field shows at once if it isOnlyInput. */
export function ManualCodeEntry({ isOnlyInput, isPending, onSubmit }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const [text, setText] = useState('');
  const code = text.trim();

  if (!isRevealed && !isOnlyInput) {
    return (
      <Button
        variant="secondary"
        icon={Keyboard}
        label={t('scan.typeCode')}
        onPress={() => setIsRevealed(true)}
      />
    );
  }
  return (
    <Field label={t('scan.codeLabel')} hint={t('scan.codeHint')}>
      <Row gap="sm">
        <View style={styles.input}>
          <TextBox
            label={t('scan.codeLabel')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => code && onSubmit(code)}
            maxLength={MAX_NAME_LENGTH}
            autoFocus={isRevealed}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            returnKeyType="go"
          />
        </View>
        <Button
          label={t('scan.find')}
          disabled={!code}
          isLoading={isPending}
          onPress={() => onSubmit(code)}
          style={styles.button}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  button: { paddingHorizontal: spacing.xl },
});
