import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The slate band under the header. Each tab is { value, label, count }. */
export function TabBar({ tabs, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.band}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant={isSelected ? 'title' : 'body'}
              color={isSelected ? 'onBrand' : 'onSlateSecondary'}
              style={styles.label}
            >
              {tab.label}
            </AppText>
            {tab.count > 0 && (
              <View style={styles.count}>
                <AppText variant="badge" color="warning">
                  {tab.count}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  band: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.slate },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    borderBottomWidth: 4,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accentOnDark },
  label: { fontSize: 14 },
  count: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: tones.warning.background,
  },
});
