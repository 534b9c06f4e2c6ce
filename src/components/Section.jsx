import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';

/** A titled part of a screen; action is an optional { label, onPress }. */
export function Section({ title, hint, action, children }) {
  return (
    <Column>
      <Row style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          color="brand"
          style={styles.title}
        >
          {title}
        </AppText>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </Row>
      {Boolean(hint) && (
        <AppText variant="caption" style={styles.hint}>
          {hint}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: spacing.xxl, marginBottom: -spacing.xs },
  title: { flex: 1 },
  action: { justifyContent: 'flex-end', marginVertical: -spacing.sm },
  hint: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
