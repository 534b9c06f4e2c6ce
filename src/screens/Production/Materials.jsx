import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheets/Sheet';
import { StatusChip } from '../../components/StatusChip';
import { useAccess } from '../../hooks/useAccess';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { toBig } from '../../utils/decimals';
import { formatNumber, formatQuantity, joinParts } from '../../utils/format';

export function listShortages({ components }) {
  return components.filter(component => toBig(component.shortQty).gt(0));
}

/** Required, available and short for each component; unit is the output's. */
export function Materials({ availability, unit, isOpen = true }) {
  const { t } = useTranslation();
  const { components } = availability;
  return (
    <Section title={t('production.materials.title')}>
      {components.length === 0 ? (
        <Notice
          title={t('production.materials.none')}
          description={t('production.materials.noneHint')}
        />
      ) : (
        <>
          <MaterialRows components={components} isOpen={isOpen} />
          {isOpen && <MakeableNotice availability={availability} unit={unit} />}
        </>
      )}
    </Section>
  );
}

export function ShortageSheet({ workOrder, onClose }) {
  const { t } = useTranslation();
  const { availability } = workOrder;
  return (
    <Sheet
      title={joinParts(
        t('production.materials.shortages'),
        workOrder.warehouseName,
      )}
      onClose={onClose}
    >
      <MaterialRows components={listShortages(availability)} isOpen />
      <MakeableNotice
        availability={availability}
        unit={workOrder.product.unit}
      />
    </Sheet>
  );
}

function MakeableNotice({ availability, unit }) {
  const { t } = useTranslation();
  const { company } = useAccess();
  const { makeableQty } = availability;
  const isShort = listShortages(availability).length > 0;
  return (
    <Notice
      tone={isShort ? 'warning' : 'info'}
      title={
        toBig(makeableQty).gt(0)
          ? t('production.materials.makeable', {
              qty: formatQuantity(makeableQty, unit),
            })
          : t('production.materials.notMakeable')
      }
      description={
        isShort &&
        !company.allowNegativeStock &&
        t('production.materials.shortageHint')
      }
    />
  );
}

function MaterialRows({ components, isOpen }) {
  return (
    <RowGroup>
      {components.map(component => (
        <MaterialRow
          key={component.productId}
          component={component}
          isOpen={isOpen}
        />
      ))}
    </RowGroup>
  );
}

function MaterialRow({ component, isOpen }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const { product, requiredQty, consumedQty, shortQty } = component;
  const hasConsumption = !isOpen || toBig(consumedQty).gt(0);
  const captions = [
    hasConsumption &&
      t('production.materials.consumed', {
        qty: formatQuantity(consumedQty, product.unit),
      }),
    (!hasConsumption || toBig(requiredQty).gt(0)) &&
      t('production.materials.need', {
        required: formatQuantity(requiredQty, product.unit),
        available: formatNumber(component.availableQty),
      }),
  ];
  const status = toBig(shortQty).gt(0)
    ? {
        tone: 'danger',
        label: t('production.materials.short', { qty: formatNumber(shortQty) }),
      }
    : { tone: 'success', label: t('production.materials.enough') };
  return (
    <ListRow
      title={product.name}
      subtitle={captions.filter(Boolean).join('\n')}
      trailing={isOpen && <StatusChip {...status} />}
      onPress={getOpenHandler('product', product.id)}
    />
  );
}
