import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { useProjection } from '../../hooks/usePlanning';
import { toBig } from '../../utils/decimals';
import { formatNumber } from '../../utils/format';

const FLOW_NAMES = [
  'onOrderQty',
  'inProductionQty',
  'expectedReturnQty',
  'workOrderNeedQty',
  'unsentQty',
  'unshippedQty',
];

// The flows that are shown even at zero.
const USUAL_FLOWS = {
  raw: ['onOrderQty', 'workOrderNeedQty'],
  semi: ['inProductionQty', 'workOrderNeedQty'],
  finished: ['inProductionQty', 'unshippedQty'],
};

/** What open documents will add to and take from a product's stock. */
export function ProjectionPanel({ product }) {
  const { t } = useTranslation();
  const projection = useProjection(product.id).data;
  const buildFigure = name => ({
    label: t(`planning.projection.${name}`),
    value: projection ? formatNumber(projection[name]) : '–',
  });
  const flowNames = FLOW_NAMES.filter(
    name =>
      USUAL_FLOWS[product.type].includes(name) ||
      toBig(projection?.[name]).gt(0),
  );
  const isShort = toBig(projection?.projectedQty).lt(
    toBig(product.criticalLevel),
  );
  const color = projection && (isShort ? 'danger' : 'success');
  return (
    <Panel>
      <FigureStrip
        maxColumnCount={3}
        figures={[
          ...flowNames.map(buildFigure),
          { ...buildFigure('projectedQty'), color },
        ]}
      />
    </Panel>
  );
}
