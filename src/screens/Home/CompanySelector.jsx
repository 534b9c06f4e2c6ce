import Building2 from 'lucide-react-native/icons/building-2';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import { useAccess } from '../../hooks/useAccess';
import { selectInvites, useSessionStore } from '../../store/sessionStore';
import { colors, sizes, spacing } from '../../theme';
import { CompanySheet } from '../Profile/CompanySheet';

export function CompanySelector() {
  const { t } = useTranslation();
  const { name } = useAccess().company;
  const hasInvites = useSessionStore(selectInvites).length > 0;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('home.selectCompany', { name })}
        onPress={() => setIsOpen(true)}
        style={styles.selector}
      >
        <Building2
          size={18}
          color={colors.onBrandSecondary}
          style={styles.icon}
        />
        <AppText
          variant="button"
          color="onBrand"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        <ChevronDown size={18} color={colors.onBrand} style={styles.icon} />
        {hasInvites && (
          <StatusChip tone="warning" label={t('profile.pendingInvite')} />
        )}
      </Touchable>
      {isOpen && <CompanySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  selector: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  icon: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
