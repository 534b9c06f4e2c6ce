import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../IconButton';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

/** Each action is { label, description, icon, isDestructive, onPress }; falsy ones are skipped. */
export function MenuSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {actions.filter(Boolean).map(action => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          titleColor={action.isDestructive ? 'danger' : 'text'}
          leading={
            <IconCircle
              icon={action.icon}
              tone={action.isDestructive ? 'danger' : 'neutral'}
            />
          }
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

/** The header's overflow menu; hidden when there is no action. */
export function HeaderMenu({ actions }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <HeaderButton
        icon={EllipsisVertical}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('common.moreActions')}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
