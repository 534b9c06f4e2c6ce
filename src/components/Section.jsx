import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';

/** A titled part of a screen; action is an optional { label, onPress }. */
export function Section({ title, action, children }) {
  return (
    <Column gap="sm">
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
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: spacing.xxl },
  title: { flex: 1 },
  action: { marginVertical: -spacing.sm },
});
